package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	redisChannel   = "aclara:live"
	outboxCapacity = 4096
	publishTimeout = 2 * time.Second
)

// Publisher delivers signals to this replica's sockets directly and to other replicas through
// Redis. Its methods never block, so a request succeeds while Redis is down.
type Publisher struct {
	redis     *redis.Client
	logger    *slog.Logger
	replicaID uuid.UUID
	registry  *registry
	outbox    chan signal
}

// NewPublisher returns a Publisher that reaches other replicas once Run is called.
func NewPublisher(redisClient *redis.Client, logger *slog.Logger) *Publisher {
	return &Publisher{
		redis:     redisClient,
		logger:    logger,
		replicaID: uuid.New(),
		registry:  newRegistry(),
		outbox:    make(chan signal, outboxCapacity),
	}
}

// Notify makes the patient's open apps reload. Call it after the commit that changed their data.
func (p *Publisher) Notify(ctx context.Context, patientID uuid.UUID) {
	p.publish(ctx, signalDataChanged, patientID)
}

// CloseSessions closes the patient's sockets whose session no longer exists. Call it after the
// commit that revoked a session.
func (p *Publisher) CloseSessions(ctx context.Context, patientID uuid.UUID) {
	p.publish(ctx, signalSessionsRevoked, patientID)
}

// Run exchanges signals with other replicas until ctx is done.
func (p *Publisher) Run(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { p.sendSignals(ctx) })
	workers.Go(func() { p.receiveSignals(ctx) })
	workers.Wait()
}

func (p *Publisher) publish(ctx context.Context, kind signalKind, patientID uuid.UUID) {
	p.registry.deliver(patientID, kind)
	select {
	case p.outbox <- signal{Kind: kind, PatientID: patientID, ReplicaID: p.replicaID}:
	default:
		p.logger.WarnContext(ctx, "live signal dropped: outbox is full", "capacity", outboxCapacity)
	}
}

// sendSignals publishes everything queued as one message, so a burst costs one round trip.
func (p *Publisher) sendSignals(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-p.outbox:
			batch := []signal{first}
			for range len(p.outbox) {
				batch = append(batch, <-p.outbox)
			}
			if err := p.sendBatch(ctx, batch); err != nil && ctx.Err() == nil {
				p.logger.WarnContext(ctx, "live signals not published", "signal_count", len(batch), "error", err)
			}
		}
	}
}

func (p *Publisher) sendBatch(ctx context.Context, batch []signal) error {
	payload, err := json.Marshal(batch)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return p.redis.Publish(ctx, redisChannel, payload).Err()
}

func (p *Publisher) receiveSignals(ctx context.Context) {
	pubSub := p.redis.Subscribe(ctx, redisChannel)
	context.AfterFunc(ctx, func() { _ = pubSub.Close() })
	for received := range pubSub.ChannelWithSubscriptions() {
		switch message := received.(type) {
		case *redis.Subscription:
			// Signals published while the subscription was down are lost, so every socket catches up.
			p.registry.deliverToAll(signalSessionsRevoked)
			p.registry.deliverToAll(signalDataChanged)
		case *redis.Message:
			p.deliverBatch(ctx, message.Payload)
		}
	}
}

func (p *Publisher) deliverBatch(ctx context.Context, payload string) {
	var batch []signal
	if err := json.Unmarshal([]byte(payload), &batch); err != nil {
		p.logger.WarnContext(ctx, "live signals not decoded", "error", err)
		return
	}
	for _, received := range batch {
		if received.ReplicaID != p.replicaID {
			p.registry.deliver(received.PatientID, received.Kind)
		}
	}
}
