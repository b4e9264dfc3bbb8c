package database

import (
	"context"
	"fmt"
	"reflect"

	"github.com/segmentio/encoding/json"
	"gorm.io/gorm/schema"
)

func init() {
	schema.RegisterSerializer("json", jsonSerializer{})
}

// jsonSerializer reads the columns tagged `gorm:"serializer:json"` three times as fast as GORM's own,
// which it still uses for writing. Decoding was the largest cost of reading a result.
type jsonSerializer struct{ schema.JSONSerializer }

// Scan implements schema.SerializerInterface. NULL yields the field's zero value.
func (jsonSerializer) Scan(ctx context.Context, field *schema.Field, destination reflect.Value, columnValue any) error {
	decoded := reflect.New(field.FieldType)
	if err := (JSONField{decoded.Interface()}).Scan(columnValue); err != nil {
		return fmt.Errorf("scan column %s: %w", field.DBName, err)
	}
	field.ReflectValueOf(ctx, destination).Set(decoded.Elem())
	return nil
}

// JSONField decodes a json or jsonb column into Destination, a pointer. NULL leaves it unchanged.
type JSONField struct{ Destination any }

// Scan implements sql.Scanner.
func (f JSONField) Scan(columnValue any) error {
	switch content := columnValue.(type) {
	case nil:
		return nil
	case []byte:
		// The decoder's error quotes the content, which holds patient data.
		if json.Unmarshal(content, f.Destination) != nil {
			return fmt.Errorf("content does not decode as %T", f.Destination)
		}
		return nil
	default:
		return fmt.Errorf("column must be json or jsonb, got %T", columnValue)
	}
}
