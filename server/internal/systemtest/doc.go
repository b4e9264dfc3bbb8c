// Package systemtest holds the tests that span every operation of the server: access, invalid input,
// limits, logs and outages. Package faulttest holds the long ones, which run the built binary.
package systemtest
