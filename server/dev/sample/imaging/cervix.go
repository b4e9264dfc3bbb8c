package imaging

import (
	"image"
	"image/color"
	"image/draw"
	"math"
)

const cervixWidth, cervixHeight = 1000, 900

// illumination gives the red, green and blue of pale and of blood-rich tissue under one light.
type illumination struct{ pale, vascular [3]float64 }

var (
	whiteLight  = illumination{pale: [3]float64{0.95, 0.66, 0.65}, vascular: [3]float64{0.74, 0.22, 0.25}}
	greenFilter = illumination{pale: [3]float64{0.5, 0.8, 0.66}, vascular: [3]float64{0.1, 0.27, 0.2}}
)

func drawCervix(light illumination) draw.Image {
	canvas := image.NewRGBA(image.Rect(0, 0, cervixWidth, cervixHeight))
	for row := range cervixHeight {
		for column := range cervixWidth {
			x, y := float64(column-cervixWidth/2)/cervixWidth, float64(row-cervixHeight/2+25)/cervixWidth
			vascularity, shading, glare := shadeCervix(x, y)
			var channels [3]uint8
			for index := range channels {
				channels[index] = toChannel(interpolate(light.pale[index], light.vascular[index], vascularity)*shading + glare)
			}
			canvas.SetRGBA(column, row, color.RGBA{channels[0], channels[1], channels[2], 255})
		}
	}
	return canvas
}

func shadeCervix(x, y float64) (vascularity, shading, glare float64) {
	field := smoothStep(1, 0.95, getEllipseDistance(x, y, 0.4, 0.4))
	if field == 0 {
		return 0, 0, 0
	}
	warp, texture := getFractalNoise(x*9, y*9)-0.5, getFractalNoise(x*70, y*70)
	domeDistance := getEllipseDistance(x, y, 0.33, 0.3) + 0.07*warp
	canalDistance := getEllipseDistance(x, y-0.015+1.5*x*x+0.02*warp, 0.06, 0.016)
	transformationZone := smoothStep(1.25, 0.6, getEllipseDistance(x, y-0.01, 0.115, 0.075)+0.8*warp)
	vessels := getStrands(math.Atan2(y, math.Abs(x))*9+5*warp+math.Copysign(20, x), domeDistance*7, 0.07)

	vascularity = 0.12 + 0.3*warp + 0.14*texture + 0.2*vessels*texture +
		transformationZone*(0.35+0.45*texture) + 0.4*smoothStep(0.85, 1.05, domeDistance)
	shading = (1 - 0.4*smoothStep(0.3, 1.05, domeDistance) - 0.3*getPeak(domeDistance-1.02, 0.13) - 0.35*y) *
		interpolate(0.25, 1, smoothStep(0.4, 1.7, canalDistance))
	glare = 0.45 * smoothStep(0.6, 0.95, texture*0.75+0.36*smoothStep(1.6, 0, getEllipseDistance(x+0.1, y+0.13, 0.1, 0.055)))
	return clampUnit(vascularity), shading * field, glare * field
}
