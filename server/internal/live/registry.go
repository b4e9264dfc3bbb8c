package live

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// maxSubscriptionsPerPatient bounds the sockets that one account holds on one replica.
const maxSubscriptionsPerPatient = 10

// subscription receives one socket's signals. Each channel buffers one, so a burst collapses and
// a slow socket never blocks a sender.
type subscription struct {
	dataChanged     chan struct{}
	sessionsRevoked chan struct{}
}

func (s *subscription) deliver(kind signalKind) {
	channel := s.dataChanged
	if kind == signalSessionsRevoked {
		channel = s.sessionsRevoked
	}
	select {
	case channel <- struct{}{}:
	default:
	}
}

// registry indexes this replica's subscriptions by patient.
type registry struct {
	mutex         sync.RWMutex
	subscriptions map[uuid.UUID][]*subscription
}

func newRegistry() *registry {
	return &registry{subscriptions: map[uuid.UUID][]*subscription{}}
}

// subscribe returns false when the patient already has maxSubscriptionsPerPatient.
func (r *registry) subscribe(patientID uuid.UUID) (*subscription, bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if len(r.subscriptions[patientID]) >= maxSubscriptionsPerPatient {
		return nil, false
	}
	added := &subscription{dataChanged: make(chan struct{}, 1), sessionsRevoked: make(chan struct{}, 1)}
	r.subscriptions[patientID] = append(r.subscriptions[patientID], added)
	return added, true
}

func (r *registry) unsubscribe(patientID uuid.UUID, removed *subscription) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	remaining := slices.DeleteFunc(r.subscriptions[patientID], func(s *subscription) bool { return s == removed })
	if len(remaining) == 0 {
		delete(r.subscriptions, patientID)
		return
	}
	r.subscriptions[patientID] = remaining
}

func (r *registry) deliver(patientID uuid.UUID, kind signalKind) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for _, subscriber := range r.subscriptions[patientID] {
		subscriber.deliver(kind)
	}
}

func (r *registry) deliverToAll(kind signalKind) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for _, subscribers := range r.subscriptions {
		for _, subscriber := range subscribers {
			subscriber.deliver(kind)
		}
	}
}
