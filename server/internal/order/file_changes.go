package order

import (
	"fmt"
	"slices"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/file"
)

var (
	resultContentTypes = []api.FileContentType{api.FileContentTypeApplicationPdf}
	imageContentTypes  = []api.FileContentType{api.FileContentTypeImageJpeg, api.FileContentTypeImagePng}
)

// fileChanges is the difference between the files that two revisions serve.
type fileChanges struct {
	added       []file.Reference
	removedKeys []string
}

// compareFiles leaves out the files that both revisions serve in the same role, so that a status
// update verifies nothing again.
func compareFiles(previous, current *Order) (fileChanges, error) {
	previousTypes := map[string][]api.FileContentType{}
	for _, reference := range listFiles(previous) {
		previousTypes[reference.Key] = reference.ContentTypes
	}

	var changes fileChanges
	currentFields := map[string]string{}
	for _, reference := range listFiles(current) {
		// A shared file would stay available after one of its studies is withdrawn.
		if firstField, isRepeated := currentFields[reference.Key]; isRepeated {
			return fileChanges{}, reference.Reject("must not repeat the file of %s", firstField)
		}
		currentFields[reference.Key] = reference.Field
		if !slices.Equal(previousTypes[reference.Key], reference.ContentTypes) {
			changes.added = append(changes.added, reference)
		}
	}
	for key := range previousTypes {
		if _, isKept := currentFields[key]; !isKept {
			changes.removedKeys = append(changes.removedKeys, key)
		}
	}
	return changes, nil
}

func listFiles(order *Order) []file.Reference {
	owner := file.Owner{Type: file.OwnerOrder, ID: order.ID}
	var references []file.Reference
	for studyIndex, study := range order.Studies {
		if study.ResultFileKey != nil {
			references = append(references, file.Reference{
				Key:          *study.ResultFileKey,
				Owner:        owner,
				Field:        fmt.Sprintf("studies.%d.resultFileKey", studyIndex),
				ContentTypes: resultContentTypes,
			})
		}
		for imageIndex, image := range study.ImageSeries {
			references = append(references, file.Reference{
				Key:          image.Key,
				Owner:        owner,
				Field:        fmt.Sprintf("studies.%d.imageSeries.%d.key", studyIndex, imageIndex),
				ContentTypes: imageContentTypes,
			})
		}
	}
	return references
}
