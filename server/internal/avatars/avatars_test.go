package avatars_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/avatarsapi"
	"tidewire/server/internal/api/usersapi"
	"tidewire/server/internal/apptest"
)

type fixture struct {
	t         *testing.T
	server    *apptest.Server
	maya, leo *apptest.User
	// avatarID is Maya's current photo.
	avatarID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.NewServer(t)
	f := fixture{t: t, server: server, maya: server.CreateUser("Maya"), leo: server.CreateUser("Leo")}
	f.avatarID = f.uploadPhoto(f.maya)
	f.setAvatar(f.avatarID).RequireStatus(http.StatusOK)
	return f
}

func (f fixture) uploadPhoto(uploader *apptest.User) uuid.UUID {
	var encoded bytes.Buffer
	require.NoError(f.t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8))))
	file, err := f.server.App.Files.CreateFile(f.t.Context(), uploader.ID, "photo.png", &encoded)
	require.NoError(f.t, err)
	return file.ID
}

func (f fixture) setAvatar(fileID uuid.UUID) *apptest.Response {
	return f.maya.Put("/me/avatar", avatarsapi.AvatarSelection{FileID: fileID})
}

func (f fixture) downloadAsLeo(fileID uuid.UUID) *apptest.Response {
	return f.leo.Get("/files/" + fileID.String() + "/thumbnail")
}

func TestSetAvatar_ReplacesPreviousPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	newPhotoID := f.uploadPhoto(f.maya)

	f.setAvatar(newPhotoID).RequireStatus(http.StatusOK)

	f.downloadAsLeo(newPhotoID).RequireStatus(http.StatusOK)
	f.downloadAsLeo(f.avatarID).RequireProblem("file_not_found")
}

func TestSetAvatar_KeepsPhotoOnRepeat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setAvatar(f.avatarID).RequireStatus(http.StatusOK)

	f.downloadAsLeo(f.avatarID).RequireStatus(http.StatusOK)
}

func TestSetAvatar_KeepsPhotoAfterRejection(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setAvatar(f.uploadPhoto(f.leo)).RequireProblem("file_not_found")

	f.downloadAsLeo(f.avatarID).RequireStatus(http.StatusOK)
}

func TestRemoveAvatar_EndsAccessToPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	profile := apptest.DecodeBody[usersapi.Profile](f.maya.Delete("/me/avatar"))

	require.Nil(t, profile.AvatarFileID)
	f.downloadAsLeo(f.avatarID).RequireProblem("file_not_found")
}
