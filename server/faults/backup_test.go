//go:build faults

package faults_test

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/httpapi"
)

func TestRestore_ReplaysArchivedWALOntoBaseBackupTakenUnderLoad(t *testing.T) {
	source := startPostgresCluster(t, "--archive_mode=on", "--archive_command=mkdir -p ../archive && cp %p ../archive/%f")
	target := newPostgresCluster(t)
	w := startWorkload(startDeployment(t, source, t.TempDir(), 2))
	w.waitForProgress()
	target.runProgram("pg_basebackup", "--dbname", source.getURL(), "--pgdata=data", "--checkpoint=fast")
	w.waitForProgress()
	w.stopClients()
	lastSegment := queryRows[string](w.deployment, "SELECT pg_walfile_name(pg_switch_wal())")[0]
	waitUntil(t, startTimeout, "the last WAL segment is archived", func() bool {
		return queryRows[string](w.deployment, "SELECT coalesce(last_archived_wal, '') FROM pg_stat_archiver")[0] >= lastSegment
	})
	source.kill()

	target.writeFile("data/recovery.signal", "")
	target.arguments = append(target.arguments, "--restore_command=cp "+source.getPath("archive")+"/%f %p")
	target.start()

	w.verifyInvariants(startDeployment(t, target, t.TempDir(), 1))
}

func TestRestore_KeepsSessionsIdempotencyKeysAndFilesOfDump(t *testing.T) {
	sourceDirectory, targetDirectory := t.TempDir(), t.TempDir()
	source, target := startDeployment(t, startPostgresCluster(t), sourceDirectory, 1), startPostgresCluster(t)
	users := source.createUsers(2)
	file, err := source.fixtureApp.Files.CreateFile(t.Context(), users[0].id, "lease.pdf", strings.NewReader("%PDF-1.4 lease"))
	require.NoError(t, err)
	transfer := apiRequest{
		method: http.MethodPost, path: "/transfers", token: users[0].token,
		headers: map[string]string{httpapi.HeaderIdempotencyKey: uuid.NewString(), httpapi.HeaderPaymentPIN: userPIN},
		body:    transfersapi.TransferRequest{RecipientID: users[1].id, Currency: money.EUR, AmountMinor: 12_50},
	}
	expected, err := callOnce[walletapi.Transaction](t.Context(), source.client, transfer)
	require.NoError(t, err)

	target.runProgram("pg_dump", "--format=custom", "--file=tidewire.dump", source.postgres.getURL())
	require.NoError(t, os.CopyFS(targetDirectory, os.DirFS(sourceDirectory)))
	source.postgres.kill()
	target.runProgram("pg_restore", "--single-transaction", "--no-owner", "--dbname", target.getURL(), "tidewire.dump")
	restored := startDeployment(t, target, targetDirectory, 1)

	actual, err := callOnce[walletapi.Transaction](t.Context(), restored.client, transfer)
	require.NoError(t, err)
	require.Equal(t, expected, actual)
	content, err := restored.client.sendRequest(t.Context(),
		apiRequest{method: http.MethodGet, path: "/files/" + file.ID.String() + "/original", token: users[0].token})
	require.NoError(t, err)
	require.Equal(t, "%PDF-1.4 lease", string(content))
	require.NoError(t, restored.fixtureApp.Ledger.Verify(t.Context()))
}
