package files_test

import (
	"io"
	"mime"
	"net/http"
	"runtime"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/apptest"
)

func TestUploadFile_KeepsNameAndBytes(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	content := []byte("%PDF-1.7\n\x00\xff\r\n")

	file := uploadFile(maya, "Счёт 50%.pdf", content)
	download := maya.Get(getOriginalPath(file.ID))

	require.Equal(t, "Счёт 50%.pdf", file.Name)
	require.Equal(t, "application/pdf", file.ContentType)
	require.Equal(t, content, download.Body)
	_, parameters, err := mime.ParseMediaType(download.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	require.Equal(t, "Счёт 50%.pdf", parameters["filename"])
}

func TestUploadFile_CleansName(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	for name, expected := range map[string]string{
		"":                                "part.bin",
		`../2027\rent.pdf`:                ".._2027_rent.pdf",
		"photo\u202egpj.apk":              "photogpj.apk",
		strings.Repeat("ё", 200) + ".pdf": strings.Repeat("ё", 125) + ".pdf",
	} {
		require.Equal(t, expected, uploadFile(maya, name, []byte("text")).Name)
	}
}

func TestUploadFile_RejectsInvalidInputAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	formClient := maya.WithHeader("Content-Type", formContentType)

	postFile(maya, "empty.txt", nil).RequireProblem("file_empty")
	postFile(maya, "..", []byte("text")).RequireProblem("invalid_request")
	postFile(maya, "a\x00b", []byte("text")).RequireProblem("invalid_request")
	maya.Post("/files", map[string]string{"file": "text"}).RequireProblem("invalid_request")
	formClient.Post("/files", []byte(formatFormPrefix("a.txt")+"truncated")).RequireProblem("invalid_request")
	formClient.Post("/files", []byte("--BOUNDARY--\r\n")).RequireProblem("invalid_request")

	require.Empty(t, listContentPaths(t, server))
}

func TestUploadFile_EnforcesExactSizeLimit(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, address := server.CreateUser("Maya"), server.Listen()

	require.Equal(t, http.StatusCreated, streamFile(t, address, maya, newZeroReader(52_428_800), 52_428_800))
	require.Equal(t, http.StatusRequestEntityTooLarge, streamFile(t, address, maya, newZeroReader(52_428_801), 52_428_801))
	require.Equal(t, http.StatusRequestEntityTooLarge, streamFile(t, address, maya, newZeroReader(52_450_000), -1))
	require.Len(t, listContentPaths(t, server), 1)
}

// The test is not parallel, because it measures the allocations of the whole process.
func TestUploadFile_AllocatesUnder64MiBFor20ParallelUploads(t *testing.T) {
	server := apptest.NewServer(t)
	maya, address := server.CreateUser("Maya"), server.Listen()
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	statuses := apptest.RunConcurrently(20, func(int) int {
		return streamFile(t, address, maya, newZeroReader(52_428_800), 52_428_800)
	})

	runtime.ReadMemStats(&after)
	allocatedMiB := float64(after.TotalAlloc-before.TotalAlloc) / (1 << 20)
	t.Logf("allocated_mib=%.1f", allocatedMiB)
	require.Subset(t, []int{http.StatusCreated}, statuses)
	require.Less(t, allocatedMiB, 64.0)
}

// newThrottledReader returns 2 MiB, which exceeds what the server reads before it calls the handler,
// and then chunkCount chunks at intervals. Socket deadlines follow the system clock, so it sleeps.
func newThrottledReader(chunkCount int, interval time.Duration) (content io.Reader, sizeBytes int64) {
	readers := []io.Reader{newZeroReader(2 << 20)}
	for range chunkCount {
		delay := readerFunc(func([]byte) (int, error) {
			time.Sleep(interval)
			return 0, io.EOF
		})
		readers = append(readers, delay, newZeroReader(16<<10))
	}
	return io.MultiReader(readers...), 2<<20 + int64(chunkCount)*16<<10
}

func TestUploadFile_OutlastsReadTimeoutWhileDataFlows(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment("FILES_INACTIVITY_TIMEOUT", "2s"))
	server.App.HTTP.Server().ReadTimeout = 2 * time.Second
	maya := server.CreateUser("Maya")
	content, sizeBytes := newThrottledReader(25, 100*time.Millisecond)

	require.Equal(t, http.StatusCreated, streamFile(t, server.Listen(), maya, content, sizeBytes))
}

func TestUploadFile_TimesOutOnInactivity(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment("FILES_INACTIVITY_TIMEOUT", "50ms"))
	maya := server.CreateUser("Maya")
	content, sizeBytes := newThrottledReader(1, 2*time.Second)

	// The status is 0 if the server closes the connection during one of the client's writes.
	require.Contains(t, []int{http.StatusRequestTimeout, 0}, streamFile(t, server.Listen(), maya, content, sizeBytes))
	require.Empty(t, listContentPaths(t, server))
}

// newQuotaServer allows three small files a day, because each counts as 64 KiB.
func newQuotaServer(t *testing.T) *apptest.Server {
	return apptest.NewServer(t, apptest.WithEnvironment("FILES_DAILY_QUOTA_BYTES", "200000"))
}

func TestUploadFile_EnforcesQuotaUnderConcurrency(t *testing.T) {
	t.Parallel()
	maya := newQuotaServer(t).CreateUser("Maya")

	responses := apptest.RunConcurrently(10, func(int) *apptest.Response { return postFile(maya, "a.txt", []byte("text")) })

	require.Equal(t, map[string]int{"ok": 3, "file_quota_exceeded": 7}, apptest.CountOutcomes(responses))
}

func TestUploadFile_CountsQuotaPerUser(t *testing.T) {
	t.Parallel()
	server, content := newQuotaServer(t), make([]byte, 150_000)
	uploadFile(server.CreateUser("Maya"), "a.bin", content)

	postFile(server.CreateUser("Leo"), "b.bin", content).RequireStatus(http.StatusCreated)
}

func TestUploadFile_ReleasesQuotaAfter24Hours(t *testing.T) {
	t.Parallel()
	server := newQuotaServer(t)
	maya, content := server.CreateUser("Maya"), make([]byte, 150_000)
	uploadFile(maya, "a.bin", content)
	postFile(maya, "b.bin", content).RequireProblem("file_quota_exceeded")

	server.Clock.Advance(24 * time.Hour)

	postFile(maya, "b.bin", content).RequireStatus(http.StatusCreated)
}

func TestUploadFile_ReleasesQuotaOfFailedUpload(t *testing.T) {
	t.Parallel()
	maya, content := newQuotaServer(t).CreateUser("Maya"), make([]byte, 150_000)
	postFile(maya, "..", content).RequireProblem("invalid_request")

	postFile(maya, "a.bin", content).RequireStatus(http.StatusCreated)
}

func TestUploadFile_RejectsOversizedFormMetadata(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	const fieldHeader = "--BOUNDARY\r\nContent-Disposition: form-data; name=\"comment\"\r\n"
	padding := strings.Repeat("a", 64<<10)

	for name, prefix := range map[string]string{
		"text field":  fieldHeader + "\r\n" + padding + "\r\n",
		"part header": fieldHeader + "X-Padding: " + padding + "\r\n\r\n\r\n",
		"many fields": strings.Repeat(fieldHeader+"\r\n"+padding[:100]+"\r\n", 500),
	} {
		body := []byte(prefix + formatFormPrefix("a.txt") + "content" + formSuffix)

		response := maya.WithHeader("Content-Type", formContentType).Post("/files", body)

		require.Contains(t, response.RequireProblem("invalid_request").Detail, "exceed 16384 bytes", name)
	}
}
