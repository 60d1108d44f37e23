package httpapi

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/requestctx"
)

// The headers of a payment.
const (
	HeaderIdempotencyKey   = "Idempotency-Key"
	HeaderPaymentPIN       = "X-Payment-Pin"
	HeaderPaymentSignature = "X-Payment-Signature"
)

// requestTimeout is below the app's 15 s timeout, so that the app receives the failure.
const requestTimeout = 14 * time.Second

var errPaymentAuthorizationRequired = problem.New(fiber.StatusForbidden,
	authapi.AuthErrorCodePaymentAuthorizationRequired, "X-Payment-Pin or X-Payment-Signature is required")

// PaymentProof holds a request's payment credentials. One that the operation does not accept is empty.
type PaymentProof struct {
	PIN          string
	SignatureHex string
	// Message is the text that the signature must cover.
	Message []byte
}

// GetBearerToken returns the token of the Authorization header, or "".
func GetBearerToken(c fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// guard runs before the handler of one operation.
type guard struct {
	validator validator
	// authenticate is nil for a public operation.
	authenticate     Authenticator
	authorizePayment PaymentAuthorizer
	acceptsPIN       bool
	acceptsSignature bool
}

func (r *Router) newGuard(route *routers.Route) (*guard, error) {
	requirements := r.contract.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	result := &guard{validator: newValidator(route), authorizePayment: r.authorizePayment}
	var schemeNames []string
	for _, requirement := range requirements {
		for name := range requirement {
			switch name {
			case "paymentPin":
				result.acceptsPIN = true
			case "paymentSignature":
				result.acceptsSignature = true
			default:
				schemeNames = append(schemeNames, name)
			}
		}
	}
	if len(requirements) == 0 {
		return result, nil
	}
	schemeNames = slices.Compact(schemeNames)
	if len(schemeNames) != 1 || r.authenticators[schemeNames[0]] == nil {
		return nil, fmt.Errorf("security must name exactly one scheme with an authenticator, schemes=%v", schemeNames)
	}
	if result.isPayment() && r.authorizePayment == nil {
		return nil, errors.New("payment authorizer is not set")
	}
	result.authenticate = r.authenticators[schemeNames[0]]
	return result, nil
}

func (g *guard) isPayment() bool {
	return g.acceptsPIN || g.acceptsSignature
}

func (g *guard) handleRequest(c fiber.Ctx) error {
	// The handler of a streamed body sets its own size limit and timeout.
	if !g.validator.isBodyStreamed {
		if c.Request().Header.ContentLength() > maxBodyBytes {
			return rejectOversizedBody(c)
		}
		ctx, cancel := context.WithTimeout(c.Context(), requestTimeout)
		defer cancel()
		c.SetContext(ctx)
	}
	if g.authenticate != nil {
		ctx, err := g.authenticate(c)
		if err != nil {
			return err
		}
		c.SetContext(ctx)
	}
	proof, err := g.readPaymentProof(c)
	if err != nil {
		return err
	}
	body, err := g.validator.validateRequest(c)
	if err != nil {
		return err
	}
	if g.isPayment() {
		if err := g.authorizeRequest(c, proof, body); err != nil {
			return err
		}
	}
	return c.Next()
}

func (g *guard) readPaymentProof(c fiber.Ctx) (PaymentProof, error) {
	var proof PaymentProof
	if g.acceptsPIN {
		proof.PIN = c.Get(HeaderPaymentPIN)
	}
	if g.acceptsSignature {
		proof.SignatureHex = c.Get(HeaderPaymentSignature)
	}
	if g.isPayment() && proof.PIN == "" && proof.SignatureHex == "" {
		return proof, errPaymentAuthorizationRequired
	}
	return proof, nil
}

// authorizeRequest verifies proof and only then adds the idempotency key to the context. An
// operation that omits the payment schemes therefore cannot execute a payment.
func (g *guard) authorizeRequest(c fiber.Ctx, proof PaymentProof, body []byte) error {
	keyText := c.Get(HeaderIdempotencyKey)
	proof.Message = fmt.Appendf(nil, "%s\n%s\n%s\n%x", c.Method(), c.Path(), keyText, sha256.Sum256(body))
	if err := g.authorizePayment(c.Context(), proof); err != nil {
		return err
	}
	if keyText == "" {
		return nil
	}
	key, err := uuid.Parse(keyText)
	if err != nil {
		return problem.ErrInvalidRequest.WithDetail("%s must be a UUID", HeaderIdempotencyKey)
	}
	requestHash := sha256.Sum256(proof.Message)
	c.SetContext(requestctx.WithIdempotency(c.Context(), requestctx.Idempotency{Key: key, RequestHash: requestHash[:]}))
	return nil
}
