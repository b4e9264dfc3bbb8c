//go:build faults

package faulttest

import (
	"slices"
	"strings"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/notification"
)

// An email that was claimed this long ago is no longer being sent.
const abandonedClaimAge = 20 * time.Second

// assertInvariants waits for the periodic jobs, and compares the database and the mailbox with what
// the server acknowledged.
func (tr *traffic) assertInvariants(maxRepeatedEmailCount int) {
	tr.waitForJobs()
	repeatedEmailCount := 0
	for _, p := range tr.patients {
		tr.assertRows(p.purchaseIDs, `SELECT id FROM purchases WHERE patient_id = ?`, p.id)
		tr.assertRows(p.purchaseIDs, `
			SELECT purchases.id FROM purchases JOIN purchase_units ON purchase_id = purchases.id
			WHERE patient_id = ? AND purchases.status = 'paid' AND NOT is_refund_due`, p.id)
		tr.assertRows(p.appointmentIDs, `SELECT id FROM appointments WHERE patient_id = ? AND status = 'booked'`, p.id)
		tr.assertRows(p.orderIDs, `SELECT orders.id FROM orders JOIN files ON owner_id = orders.id WHERE patient_id = ?`, p.id)
		tr.assertRows(p.purchaseIDs, `SELECT target_ref FROM notifications WHERE patient_id = ? AND event = 'payment_confirmed'`, p.id)
		tr.assertRows(p.orderIDs, `SELECT target_ref FROM notifications WHERE patient_id = ? AND event <> 'payment_confirmed'`, p.id)

		messages, messageIDs := tr.mailbox.ListMessages(p.email), map[string]bool{}
		for _, message := range messages {
			messageIDs[message.ID] = true
		}
		// The first email is the sign-in code.
		assert.Len(tr.t, messageIDs, 1+len(p.purchaseIDs)+len(p.orderIDs), "Message-IDs of the emails to %s", p.email)
		repeatedEmailCount += len(messages) - len(messageIDs)
	}
	assert.LessOrEqual(tr.t, repeatedEmailCount, maxRepeatedEmailCount, "repeated emails")

	// Each slot had more requests than capacity, so it must be exactly full.
	var slotCounts []int
	require.NoError(tr.t, tr.db.Raw(`SELECT count(*) FROM appointments GROUP BY slot_start`).Scan(&slotCounts).Error)
	assert.Equal(tr.t, slices.Repeat([]int{slotCapacity}, len(tr.patients[0].orderIDs)), slotCounts, "appointments per slot")

	logs := tr.readLogs()
	for _, text := range []string{`"status":500`, "@example.com", "Ramírez", "Bearer", tr.labKey, resultValueText, `"` + apitest.AccessCode} {
		assert.False(tr.t, strings.Contains(logs, text), "the logs hold %q", text)
	}
	tr.t.Logf("%d visits, %d repeated requests, %d repeated emails", tr.visitCount.Load(), tr.anonymous.retryCount.Load(), repeatedEmailCount)
}

func (tr *traffic) assertRows(expected []string, query string, args ...any) {
	var actual []string
	require.NoError(tr.t, tr.db.Raw(query, args...).Scan(&actual).Error)
	assert.ElementsMatch(tr.t, expected, actual, query)
}

// waitForJobs brings retries forward, since the binary's clock cannot be advanced. It schedules no
// work that the server had not scheduled.
func (tr *traffic) waitForJobs() {
	tr.waitUntil("every payment is reconciled and every email is sent", func() bool {
		now := time.Now()
		var isPending bool
		err := tr.db.Raw(`
			WITH checks AS (UPDATE purchases SET next_check_at = @now WHERE next_check_at > @now),
				emails AS (UPDATE notifications SET email_due_at = @now WHERE email_due_at > @now AND email_due_at < @abandonedDueAt)
			SELECT EXISTS (SELECT FROM purchases WHERE next_check_at IS NOT NULL)
				OR EXISTS (SELECT FROM notifications WHERE email_due_at IS NOT NULL)`,
			map[string]any{"now": now, "abandonedDueAt": now.Add(notification.EmailRetryDelay - abandonedClaimAge)}).Scan(&isPending).Error
		return err == nil && !isPending
	})
}
