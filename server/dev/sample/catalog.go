package sample

import (
	"context"
	"embed"
	"fmt"
	"net/http"

	"go.yaml.in/yaml/v3"
)

//go:embed catalog/*.yaml
var catalogFiles embed.FS

func (l *loader) loadCatalog(ctx context.Context) error {
	for _, collection := range []string{"studies", "branches", "articles"} {
		var file struct{ Entries []map[string]any }
		if err := readCatalogFile(collection, &file); err != nil {
			return err
		}
		for _, entry := range file.Entries {
			path := fmt.Sprintf("/lab/%s/%s", collection, entry["id"])
			if err := l.lab.Call(ctx, http.MethodPut, path, entry, nil); err != nil {
				return err
			}
		}
	}
	var profile map[string]any
	if err := readCatalogFile("profile", &profile); err != nil {
		return err
	}
	return l.lab.Call(ctx, http.MethodPut, "/lab/profile", profile, nil)
}

func readCatalogFile(name string, result any) error {
	content, err := catalogFiles.ReadFile("catalog/" + name + ".yaml")
	if err != nil {
		return err
	}
	if err := yaml.Unmarshal(content, result); err != nil {
		return fmt.Errorf("parse %s.yaml: %w", name, err)
	}
	return nil
}
