package order

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

var firstFailureTime = time.Date(2027, time.January, 11, 15, 0, 0, 0, time.UTC)

func buildFailureTimes(count int, interval time.Duration) []time.Time {
	failureTimes := make([]time.Time, count)
	for index := range failureTimes {
		failureTimes[index] = firstFailureTime.Add(time.Duration(index) * interval)
	}
	return failureTimes
}

func TestGetLockEnd(t *testing.T) {
	cases := map[string]struct {
		failureTimes []time.Time
		expected     time.Time
	}{
		"four failures do not lock":                     {buildFailureTimes(4, time.Second), time.Time{}},
		"five failures lock 15 minutes from the last":   {buildFailureTimes(5, time.Minute), firstFailureTime.Add(19 * time.Minute)},
		"five failures over 16 minutes do not lock":     {buildFailureTimes(5, 4*time.Minute), time.Time{}},
		"19 slow failures do not lock":                  {buildFailureTimes(19, time.Hour), time.Time{}},
		"20 slow failures lock 24 hours from the first": {buildFailureTimes(20, time.Hour), firstFailureTime.Add(24 * time.Hour)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, getLockEnd(testCase.failureTimes))
		})
	}
}
