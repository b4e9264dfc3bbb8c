package main

import (
	"aclara.mx/server/dev/sample"
	"aclara.mx/server/internal/app"
)

// registerOrderRoutes adds the routes through which the preview plays the lab.
func registerOrderRoutes(application *app.App, lab *sample.Client) {}
