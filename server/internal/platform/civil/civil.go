// Package civil calculates with calendar dates. A date is a time.Time at midnight UTC.
package civil

import (
	"fmt"
	"io/fs"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no zoneinfo files.
)

// time.LoadLocation parses the zone's file on every call.
var locationsByName sync.Map

// LoadLocation returns the IANA time zone with name.
func LoadLocation(name string) (*time.Location, error) {
	if cached, isCached := locationsByName.Load(name); isCached {
		return cached.(*time.Location), nil
	}
	// time.LoadLocation also accepts these, and the many spellings of a path would grow the cache.
	if name == "Local" || !fs.ValidPath(name) {
		return nil, fmt.Errorf("time_zone=%q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time_zone=%q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// GetDate returns the date of instant in its own location.
func GetDate(instant time.Time) time.Time {
	year, month, day := instant.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetInstant returns the given wall-clock time of date in location. A time that a daylight saving
// change skips resolves to the instant after the change, so the result never falls on the day before.
func GetInstant(date time.Time, hour, minute int, location *time.Location) time.Time {
	instant := time.Date(date.Year(), date.Month(), date.Day(), hour, minute, 0, 0, location)
	if GetDate(instant).Before(date) || instant.Hour() < hour {
		_, zoneEnd := instant.ZoneBounds()
		return zoneEnd
	}
	return instant
}

// GetStartOfDay returns the first instant of date in location.
func GetStartOfDay(date time.Time, location *time.Location) time.Time {
	return GetInstant(date, 0, 0, location)
}

// AddMonths moves date by monthCount months. A day that the month lacks becomes its last day.
func AddMonths(date time.Time, monthCount int) time.Time {
	result := date.AddDate(0, monthCount, 0)
	if result.Day() != date.Day() {
		return result.AddDate(0, 0, -result.Day())
	}
	return result
}
