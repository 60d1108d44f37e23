package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec sends a uuid.UUID as its 16 bytes. By default, pgx formats it through driver.Valuer and
// parses that text again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func registerUUIDCodec(typeMap *pgtype.Map) {
	elementType := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}}
	typeMap.RegisterType(elementType)
	typeMap.RegisterType(&pgtype.Type{Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: elementType}})
}

// PlanEncode implements pgtype.Codec.
func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return uuidEncodePlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

type uuidEncodePlan struct{}

// Encode implements pgtype.EncodePlan, for which a nil result is NULL.
func (uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	if id, isValue := value.(uuid.UUID); isValue {
		return append(buffer, id[:]...), nil
	}
	if id := value.(*uuid.UUID); id != nil {
		return append(buffer, id[:]...), nil
	}
	return nil, nil
}
