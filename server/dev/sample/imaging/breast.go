package imaging

import (
	"image"
	"image/color"
	"image/draw"
	"math"
)

const breastWidth, breastHeight = 1000, 1250

// breastView is one mammographic projection, scale times the base size.
type breastView struct {
	marker    string
	isRight   bool
	isOblique bool
	scale     int
	seed      float64
}

func (v breastView) draw() draw.Image {
	canvas := enlargeWithGrain(shadeGray(breastWidth, breastHeight, v.shade), v.scale)
	markerX := breastWidth - 130
	if v.isRight {
		markerX = 130
	}
	drawCenteredText(canvas, v.marker, image.Pt(markerX, 90).Mul(v.scale), 48*v.scale, color.White)
	v.drawCalcifications(canvas)
	return canvas
}

func (v breastView) shade(x, y float64) float64 {
	// A right breast is shown with the chest wall on the right.
	if v.isRight {
		x = 1 - x
	}
	outlineY, nippleY, muscle := y-0.49, 0.49, 0.0
	if v.isOblique {
		outlineY, nippleY = y-0.43-0.25*x, 0.6
		muscle = smoothStep(0.012, -0.025, x-0.3+0.3*y+0.35*y*y)
	}
	distance := getEllipseDistance(x, outlineY, 0.72, 0.39+0.09*smoothStep(0.25, -0.1, x))
	if v.isOblique {
		distance = min(distance, (x+0.3)/(0.68+0.1*y)+smoothStep(0.5, 1, y))
	}
	nipple := smoothStep(1.1, 0.6, getEllipseDistance(x-0.715, y-nippleY, 0.03, 0.032))
	if distance > 1.01 {
		return 0.015 + 0.3*nipple
	}

	// Ducts and ligaments converge on the nipple, so the strands use polar coordinates around it.
	warp := getFractalNoise(x*11+v.seed, y*14)
	angle, radius := math.Atan2(y-nippleY, 0.82-x), getEllipseDistance(0.82-x, y-nippleY, 1, 0.8)
	strands := getStrands(angle*15+3*warp+v.seed, radius*9, 0.13) + 0.7*getStrands(angle*34+5*warp, radius*26+v.seed, 0.2)
	gland := smoothStep(1.25, 0.1, getEllipseDistance(x-0.43, y-nippleY+0.04, 0.33, 0.27)+1.1*(warp-0.5))
	texture := getFractalNoise(x*42+v.seed, y*52)
	tissue := 0.2 + 0.12*texture + 0.15*strands*texture + gland*(0.14+0.4*texture+0.06*strands)
	tissue = interpolate(tissue, 0.58+0.1*getNoise((x+0.5*y)*90, y*5), 0.85*muscle)

	thickness := math.Sqrt(smoothStep(1.01, 0.8, distance))
	return 0.015 + max(tissue*thickness+0.13*getPeak(distance-0.99, 0.014), 0.3*nipple)
}

// drawCalcifications adds specks at full resolution, so that zooming in reveals real detail.
func (v breastView) drawCalcifications(canvas *image.Gray) {
	for index := range 7 {
		hash := hashPoint(index, int(v.seed))
		center := image.Pt(340+int(hash>>8%300), 460+int(hash>>20%340)).Mul(v.scale)
		radius := (1 + index%2) * v.scale
		for y := -radius; y <= radius; y++ {
			for x := -radius; x <= radius; x++ {
				if x*x+y*y <= radius*radius {
					canvas.SetGray(center.X+x, center.Y+y, color.Gray{Y: 240})
				}
			}
		}
	}
}
