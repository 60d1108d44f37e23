// Package sliceutil holds the slice functions that the standard library lacks.
package sliceutil

// Map returns the result of convert for each of items. It never returns nil, so JSON encodes an
// empty result as [].
func Map[Item, Result any](items []Item, convert func(item Item) Result) []Result {
	results := make([]Result, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}
