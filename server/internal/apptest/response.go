package apptest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/commonapi"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// DecodeBody requires a 2xx status and returns the JSON body.
func DecodeBody[Body any](response *Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireProblem fails the test unless the response is a problem with expectedCode.
func (r *Response) RequireProblem(expectedCode string) commonapi.Problem {
	r.t.Helper()
	actual := r.decodeProblem()
	require.Equal(r.t, expectedCode, actual.Code, "body: %s", r.Body)
	return actual
}

func (r *Response) decodeProblem() commonapi.Problem {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "body: %s", r.Body)
	var body commonapi.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// RunConcurrently calls run from goroutineCount goroutines and returns the results by index.
func RunConcurrently[Result any](goroutineCount int, run func(index int) Result) []Result {
	results := make([]Result, goroutineCount)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() { results[index] = run(index) })
	}
	group.Wait()
	return results
}

// CountOutcomes counts responses by problem code, and successful ones under "ok".
func CountOutcomes(responses []*Response) map[string]int {
	counts := map[string]int{}
	for _, response := range responses {
		if response.Status < http.StatusBadRequest {
			counts["ok"]++
		} else {
			counts[response.decodeProblem().Code]++
		}
	}
	return counts
}
