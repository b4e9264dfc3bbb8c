package apitest

import (
	"sync"
	"time"
)

// StartTime is where every fake clock starts: Monday 2027-03-01, 09:00 in Mexico City.
var StartTime = time.Date(2027, time.March, 1, 15, 0, 0, 0, time.UTC)

// Clock is a clock that moves only when told to.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a clock at StartTime.
func NewClock() *Clock {
	return &Clock{now: StartTime}
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
