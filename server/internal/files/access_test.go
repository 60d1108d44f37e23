package files_test

import (
	"context"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/apptest"
	"tidewire/server/internal/files"
)

// kindSingleReader is a subject whose ID is that of the only user who may read its files.
const kindSingleReader files.SubjectKind = "single_reader"

type accessFixture struct {
	t         *testing.T
	server    *apptest.Server
	maya, leo *apptest.User
	photoID   uuid.UUID
}

func newAccessFixture(t *testing.T) accessFixture {
	server := apptest.NewServer(t)
	server.App.Files.SetAuthorizer(kindSingleReader, func(_ context.Context, userID, subjectID uuid.UUID) (bool, error) {
		return userID == subjectID, nil
	})
	maya := server.CreateUser("Maya")
	photo := uploadFile(maya, "photo.png", encodePNG(t, 4, 4))
	return accessFixture{t: t, server: server, maya: maya, leo: server.CreateUser("Leo"), photoID: photo.ID}
}

func (f accessFixture) attachPhoto(uploader *apptest.User, kind files.SubjectKind, subjectID uuid.UUID) error {
	_, err := f.server.App.Files.AttachPhoto(f.t.Context(), uploader.ID, f.photoID, files.Subject{Kind: kind, ID: subjectID})
	return err
}

func (f accessFixture) requireUnreadable(user *apptest.User) {
	f.t.Helper()
	for _, path := range []string{"/files/" + f.photoID.String(), getOriginalPath(f.photoID), getThumbnailPath(f.photoID)} {
		user.Get(path).RequireProblem("file_not_found")
	}
}

func TestUnattachedFile_IsReadableByUploaderOnly(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)

	f.maya.Get("/files/" + f.photoID.String()).RequireStatus(http.StatusOK)
	f.requireUnreadable(f.leo)
}

func TestAttachedFile_FollowsAuthorizerEvenForUploader(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)

	require.NoError(t, f.attachPhoto(f.maya, kindSingleReader, f.leo.ID))

	f.leo.Get(getOriginalPath(f.photoID)).RequireStatus(http.StatusOK)
	f.requireUnreadable(f.maya)
}

func TestAvatar_ExposesOnlyThumbnailToOtherUsers(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)

	require.NoError(t, f.attachPhoto(f.maya, files.KindAvatar, f.maya.ID))

	f.leo.Get(getThumbnailPath(f.photoID)).RequireStatus(http.StatusOK)
	f.leo.Get(getOriginalPath(f.photoID)).RequireProblem("file_not_found")
}

func TestAttachFile_RejectsAnotherUsersFile(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)

	require.ErrorIs(t, f.attachPhoto(f.leo, kindSingleReader, f.leo.ID), files.ErrFileNotFound)
}

func TestAttachFile_IsIdempotent(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	require.NoError(t, f.attachPhoto(f.maya, kindSingleReader, f.leo.ID))

	require.NoError(t, f.attachPhoto(f.maya, kindSingleReader, f.leo.ID))
}

func TestAttachFile_RejectsSecondSubject(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	require.NoError(t, f.attachPhoto(f.maya, kindSingleReader, f.leo.ID))

	require.ErrorIs(t, f.attachPhoto(f.maya, files.KindAvatar, f.maya.ID), files.ErrFileNotFound)
}

func TestAttachPhoto_RejectsDocument(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	f.photoID = uploadFile(f.maya, "photo.png", []byte("text")).ID

	require.ErrorIs(t, f.attachPhoto(f.maya, files.KindAvatar, f.maya.ID), files.ErrFileNotPhoto)
}

func TestDetachFile_EndsAccess(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	require.NoError(t, f.attachPhoto(f.maya, files.KindAvatar, f.maya.ID))

	require.NoError(t, f.server.App.Files.DetachFile(t.Context(), f.photoID))

	f.requireUnreadable(f.maya)
}

func TestDetachFile_SchedulesDeletion(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	require.NoError(t, f.attachPhoto(f.maya, files.KindAvatar, f.maya.ID))

	require.NoError(t, f.server.App.Files.DetachFile(t.Context(), f.photoID))

	f.server.RunJob("delete_expired_files")
	require.Empty(t, listContentPaths(t, f.server))
}

func TestDeleteExpiredFiles_DeletesOnlyUnattachedFilesAfter7Days(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	require.NoError(t, f.attachPhoto(f.maya, files.KindAvatar, f.maya.ID))
	uploadFile(f.maya, "expired.txt", []byte("text"))
	f.server.Clock.Advance(time.Hour)
	recent := uploadFile(f.maya, "recent.txt", []byte("text"))
	f.server.Clock.Advance(7*24*time.Hour - time.Hour)

	f.server.RunJob("delete_expired_files")

	require.Len(t, listContentPaths(t, f.server), 3)
	for _, path := range []string{getOriginalPath(f.photoID), getThumbnailPath(f.photoID), getOriginalPath(recent.ID)} {
		f.maya.Get(path).RequireStatus(http.StatusOK)
	}
}

func TestDeleteExpiredFiles_ContinuesAfterUndeletableContent(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	uploadFile(maya, "first.txt", []byte("first"))
	undeletablePath := listContentPaths(t, server)[0]
	require.NoError(t, os.Remove(undeletablePath))
	require.NoError(t, os.MkdirAll(filepath.Join(undeletablePath, "child"), 0o700))
	server.Clock.Advance(time.Second)
	uploadFile(maya, "second.txt", []byte("second"))
	server.Clock.Advance(7 * 24 * time.Hour)

	err := server.App.Jobs.RunJob(t.Context(), "delete_expired_files")

	require.ErrorContains(t, err, undeletablePath)
	require.Equal(t, []string{undeletablePath}, listContentPaths(t, server))
}
