package payment

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"
)

// SignatureHeader carries `t=UNIX_SECONDS,v1=HEX_HMAC` on every webhook.
const SignatureHeader = "Payment-Signature"

// signatureTolerance allows for clock skew and bounds how long a captured webhook can be replayed.
const signatureTolerance = 5 * time.Minute

// SignWebhook returns the SignatureHeader value for body.
func SignWebhook(secret string, body []byte, signedAt time.Time) string {
	timestamp := strconv.FormatInt(signedAt.Unix(), 10)
	return "t=" + timestamp + ",v1=" + hex.EncodeToString(computeMAC(secret, timestamp, body))
}

// VerifySignature checks that header signs body with secret, at a time close to now.
// The header may hold several v1 values, so that the provider can rotate its secret.
func VerifySignature(secret, header string, body []byte, now time.Time) error {
	timestamp, signatures := parseSignatureHeader(header)
	seconds, err := strconv.ParseInt(timestamp, 10, 64)
	if err != nil {
		return errors.New("the signature header has no numeric t value")
	}
	if now.Sub(time.Unix(seconds, 0)).Abs() > signatureTolerance {
		return fmt.Errorf("the signature timestamp is more than %s from the server's clock", signatureTolerance)
	}
	expected := computeMAC(secret, timestamp, body)
	for _, signature := range signatures {
		if hmac.Equal(expected, signature) {
			return nil
		}
	}
	return errors.New("no v1 value of the signature header matches the body")
}

func parseSignatureHeader(header string) (timestamp string, signatures [][]byte) {
	for part := range strings.SplitSeq(header, ",") {
		name, value, _ := strings.Cut(strings.TrimSpace(part), "=")
		switch name {
		case "t":
			timestamp = value
		case "v1":
			if signature, err := hex.DecodeString(value); err == nil {
				signatures = append(signatures, signature)
			}
		}
	}
	return timestamp, signatures
}

func computeMAC(secret, timestamp string, body []byte) []byte {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(timestamp + "."))
	mac.Write(body)
	return mac.Sum(nil)
}
