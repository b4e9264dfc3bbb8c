// Package live tells a patient's open websockets that their data changed. A signal carries no
// data: the app reloads from the API, so a lost signal delays an update and loses nothing.
package live

import "github.com/google/uuid"

type signalKind string

const (
	signalDataChanged     signalKind = "data_changed"
	signalSessionsRevoked signalKind = "sessions_revoked"
)

// signal is the message that replicas exchange through Redis.
type signal struct {
	Kind      signalKind `json:"kind"`
	PatientID uuid.UUID  `json:"patientId"`
	ReplicaID uuid.UUID  `json:"replicaId"`
}
