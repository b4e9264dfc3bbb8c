package file

import (
	"encoding/json"
	"fmt"
	"slices"

	"gorm.io/gorm"
)

// The list of keys repeats the JSON argument, whose length the planner does not know.
const attachSQL = `
	UPDATE files SET owner_type = input.owner_type, owner_id = input.owner_id
	FROM json_to_recordset(?) AS input (index integer, key text, owner_type text, owner_id text)
	WHERE files.key IN ? AND files.key = input.key AND revoked_at IS NULL
		AND (files.owner_id IS NULL OR (files.owner_type, files.owner_id) = (input.owner_type, input.owner_id))
	RETURNING input.index`

// Attach gives verified files to their owners, from which point they are served. It fails if one has
// been attached elsewhere or revoked since Verify.
func Attach(tx *gorm.DB, references ...Reference) error {
	if len(references) == 0 {
		return nil
	}
	inputs := make([]map[string]any, len(references))
	for index, reference := range references {
		inputs[index] = map[string]any{"index": index, "key": reference.Key, "owner_type": reference.Owner.Type, "owner_id": reference.Owner.ID}
	}
	encodedInputs, err := json.Marshal(inputs)
	if err != nil {
		return fmt.Errorf("encode %d file references: %w", len(references), err)
	}
	var attachedIndexes []int
	if err := tx.Raw(attachSQL, string(encodedInputs), listKeys(references)).Scan(&attachedIndexes).Error; err != nil {
		return fmt.Errorf("attach %d files: %w", len(references), err)
	}
	for index, reference := range references {
		if !slices.Contains(attachedIndexes, index) {
			return reference.Reject("names a file that has expired or that another request has used")
		}
	}
	return nil
}

func listKeys(references []Reference) []string {
	keys := make([]string, len(references))
	for index, reference := range references {
		keys[index] = reference.Key
	}
	return keys
}
