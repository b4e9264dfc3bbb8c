package imaging

import (
	"image"
	"math"
)

// shadeGray evaluates shade, which maps x and y in [0, 1) to a brightness in [0, 1], at every pixel.
func shadeGray(width, height int, shade func(x, y float64) float64) *image.Gray {
	canvas := image.NewGray(image.Rect(0, 0, width, height))
	for row := range height {
		for column := range width {
			brightness := shade(float64(column)/float64(width), float64(row)/float64(height))
			canvas.Pix[row*width+column] = toChannel(brightness)
		}
	}
	return canvas
}

// enlargeWithGrain interpolates source and adds detector grain at the new resolution, which is far
// cheaper than shading every pixel of a large image.
func enlargeWithGrain(source *image.Gray, scale int) *image.Gray {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	canvas := image.NewGray(image.Rect(0, 0, width*scale, height*scale))
	blendedRow := make([]int, width+1)
	for row := range height * scale {
		upperRow := source.Pix[row/scale*width:]
		lowerRow := source.Pix[min(row/scale+1, height-1)*width:]
		for column := range width {
			blendedRow[column] = int(upperRow[column])*(scale-row%scale) + int(lowerRow[column])*(row%scale)
		}
		blendedRow[width] = blendedRow[width-1]
		for column := range width {
			for offset := range scale {
				level := (blendedRow[column]*(scale-offset) + blendedRow[column+1]*offset) / (scale * scale)
				grain := int(hashPoint(column*scale+offset, row)>>28) - 8
				canvas.Pix[(row*width+column)*scale+offset] = uint8(min(level+level*grain/256, 255))
			}
		}
	}
	return canvas
}

func toChannel(intensity float64) uint8 { return uint8(clampUnit(intensity) * 255) }

func clampUnit(value float64) float64 {
	if value < 0 {
		return 0
	}
	if value > 1 {
		return 1
	}
	return value
}

func interpolate(from, to, weight float64) float64 { return from + (to-from)*weight }

// smoothStep rises from 0 at start to 1 at end. start may be the greater one.
func smoothStep(start, end, value float64) float64 {
	progress := clampUnit((value - start) / (end - start))
	return progress * progress * (3 - 2*progress)
}

// getPeak is 1 at offset 0 and falls smoothly to 0 at halfWidth on either side.
func getPeak(offset, halfWidth float64) float64 { return smoothStep(halfWidth, 0, math.Abs(offset)) }

// getEllipseDistance is below 1 inside the ellipse with the given radii, centred on the origin.
func getEllipseDistance(x, y, radiusX, radiusY float64) float64 {
	return math.Sqrt(x*x/(radiusX*radiusX) + y*y/(radiusY*radiusY))
}

func hashPoint(x, y int) uint32 {
	hash := uint32(x)*0x9E3779B1 ^ uint32(y)*0x85EBCA77
	hash = (hash ^ hash>>15) * 0x2C1B3C6D
	return (hash ^ hash>>13) * 0x297A2D39
}

// getNoise is value noise in [0, 1].
func getNoise(x, y float64) float64 {
	left, top := math.Floor(x), math.Floor(y)
	weightX, weightY := smoothStep(0, 1, x-left), smoothStep(0, 1, y-top)
	column, row := int(left), int(top)
	upper := interpolate(float64(hashPoint(column, row)), float64(hashPoint(column+1, row)), weightX)
	lower := interpolate(float64(hashPoint(column, row+1)), float64(hashPoint(column+1, row+1)), weightX)
	return interpolate(upper, lower, weightY) / math.MaxUint32
}

// getFractalNoise sums three octaves, each rotated to hide the lattice.
func getFractalNoise(x, y float64) float64 {
	return 0.52*getNoise(x, y) + 0.3*getNoise(1.7*x+1.3*y, 1.7*y-1.3*x) + 0.18*getNoise(1.4*x-4.4*y, 1.4*y+4.4*x)
}

// getStrands turns the middle contour of noise into thin lines, like vessels or fibres.
func getStrands(x, y, halfWidth float64) float64 { return getPeak(getNoise(x, y)-0.5, halfWidth) }
