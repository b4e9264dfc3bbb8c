package live

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestDeliver_ReachesOnlyThePatientsSubscriptions(t *testing.T) {
	subscriptions, patientID := newRegistry(), uuid.New()
	own, _ := subscriptions.subscribe(patientID)
	other, _ := subscriptions.subscribe(uuid.New())

	subscriptions.deliver(patientID, signalDataChanged)

	assert.Len(t, own.dataChanged, 1)
	assert.Empty(t, other.dataChanged)
}

func TestDeliver_CollapsesABurstWithoutBlocking(t *testing.T) {
	subscriptions, patientID := newRegistry(), uuid.New()
	subscriber, _ := subscriptions.subscribe(patientID)

	for range 100 {
		subscriptions.deliver(patientID, signalDataChanged)
	}

	assert.Len(t, subscriber.dataChanged, 1)
}

func TestUnsubscribe_ForgetsAPatientWithoutSubscriptions(t *testing.T) {
	subscriptions, patientID := newRegistry(), uuid.New()
	subscriber, _ := subscriptions.subscribe(patientID)

	subscriptions.unsubscribe(patientID, subscriber)

	assert.Empty(t, subscriptions.subscriptions)
}
