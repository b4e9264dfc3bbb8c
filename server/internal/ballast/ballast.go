// Package ballast makes the garbage collector run half as often while the live heap is small. Unlike
// a higher GOGC, it does not multiply the memory of thousands of sockets.
package ballast

// Heap takes no resident memory while its pages stay untouched. This package has no imports, so it
// initializes before the first collection; after one, the runtime may reuse pages and zero them all.
var Heap = make([]byte, 14<<20)
