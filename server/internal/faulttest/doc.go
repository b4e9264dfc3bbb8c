// Package faulttest injects faults into two replicas of the built binary while they serve mixed
// traffic. Its tests take minutes and need the build tag "faults"; docs/server-tests.md has the command.
package faulttest
