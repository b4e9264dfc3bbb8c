package storage

import (
	"context"
	"io"
)

const chunkBytes = 1 << 20

// NewChunkReader streams an object of byteCount bytes through one ranged request per chunk, so that
// a slow consumer neither holds the whole object in memory nor runs into the request timeout.
func (b *Bucket) NewChunkReader(ctx context.Context, key string, byteCount int64) io.Reader {
	return &chunkReader{
		readChunk: func(offset int64) ([]byte, error) {
			return b.ReadRange(ctx, key, offset, min(chunkBytes, byteCount-offset))
		},
		byteCount: byteCount,
	}
}

type chunkReader struct {
	readChunk  func(offset int64) ([]byte, error)
	byteCount  int64
	nextOffset int64
	unread     []byte
}

func (r *chunkReader) Read(buffer []byte) (int, error) {
	if len(r.unread) == 0 {
		if r.nextOffset >= r.byteCount {
			return 0, io.EOF
		}
		chunk, err := r.readChunk(r.nextOffset)
		if err != nil {
			return 0, err
		}
		r.unread, r.nextOffset = chunk, r.nextOffset+chunkBytes
	}
	copiedCount := copy(buffer, r.unread)
	r.unread = r.unread[copiedCount:]
	return copiedCount, nil
}
