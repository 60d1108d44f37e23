// Package clock is the only source of business time.
package clock

import "time"

// Clock reports the current time in UTC.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now truncates to PostgreSQL's precision, so that a time is unchanged after it is stored.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
