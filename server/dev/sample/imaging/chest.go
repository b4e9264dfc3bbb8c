package imaging

import (
	"image"
	"image/color"
	"image/draw"
	"math"
)

func drawChest() draw.Image {
	canvas := enlargeWithGrain(shadeGray(800, 850, shadeChest), 2)
	drawCenteredText(canvas, "R", image.Pt(110, 130), 80, color.White)
	drawCenteredText(canvas, "PA", image.Pt(1470, 120), 56, color.White)
	return canvas
}

func shadeChest(x, y float64) float64 {
	x -= 0.5
	lateral := math.Abs(x)
	shoulderLine := 0.03 + 0.2*lateral + 0.05*smoothStep(0.09, 0.2, lateral)
	torsoWidth := 0.44 + 0.16*smoothStep(0.48, 0.25, y)
	body := max(smoothStep(0.15, 0.09, lateral), smoothStep(-0.02, 0.07, y-shoulderLine)) *
		smoothStep(0.03, -0.06, lateral-torsoWidth) * smoothStep(0.95, 0.94, y)

	lung := getLungMask(x, y)
	tissue := 0.36 + 0.26*smoothStep(0.3, 0.02, lateral) + 0.2*smoothStep(0.55, 0.9, y)
	hilumDistance := getEllipseDistance(lateral-0.1, y-0.45, 0.3, 0.42)
	angle := math.Atan2(y-0.45, lateral-0.04) + math.Copysign(9, x)
	vessels := getStrands(angle*7+2*getNoise(x*22, y*22), hilumDistance*3.5, 0.22) * getFractalNoise(x*30, y*30)
	air := 0.07 + 0.07*getFractalNoise(x*50, y*50) + (0.1+0.3*vessels)*smoothStep(1.1, 0, hilumDistance) +
		0.2*smoothStep(0.3, 0, hilumDistance)
	brightness := interpolate(tissue, air, lung)

	trachea := getPeak(x, 0.028) * smoothStep(0.4, 0.28, y)
	stomachGas := smoothStep(1.2, 0.5, getEllipseDistance(x-0.2, y-0.86, 0.07, 0.035))
	brightness -= 0.2*trachea + 0.22*stomachGas
	return body * (brightness + getBoneDensity(lateral, y)*(1.1-brightness) + 0.04*(getFractalNoise(x*14, y*14)-0.5))
}

func getLungMask(x, y float64) float64 {
	lateral := math.Abs(x)
	diaphragmLine := 0.75 + 2.6*(lateral-0.19)*(lateral-0.19) + 0.03*smoothStep(-0.1, 0.1, x)
	return smoothStep(1.02, 0.92, getCageDistance(lateral, y)) *
		smoothStep(0.008, -0.014, y-diaphragmLine) *
		smoothStep(0.035, 0.075, lateral) *
		interpolate(0.08, 1, smoothStep(0.93, 1.05, getEllipseDistance(x-0.045+0.22*(0.66-y), y-0.66, 0.155, 0.19))) *
		smoothStep(0.8, 1.15, getEllipseDistance(x-0.05, y-0.33, 0.045, 0.045))
}

// getCageDistance is 1 on the outline of the rib cage.
func getCageDistance(lateral, y float64) float64 {
	rise := max(0.72-y, 0) / 0.61
	return getEllipseDistance(lateral-0.11, rise*math.Sqrt(rise), 0.29, 1)
}

func getBoneDensity(lateral, y float64) float64 {
	cageDistance := getCageDistance(lateral, y)
	cage := smoothStep(1.07, 1.02, cageDistance) * smoothStep(0.98, 0.68, y)
	posteriorRibs := getRibDensity(y-1.9*(lateral-0.13)*(lateral-0.13), 0.071) * smoothStep(0.02, 0.08, lateral)
	anteriorRibs := getRibDensity(y+1.7*lateral*lateral, 0.098) * smoothStep(0.12, 0.3, lateral)
	cageWall := getPeak(cageDistance-1, 0.08) * smoothStep(0.1, 0.25, lateral)

	spine := smoothStep(0.042, 0.03, lateral) * (1 - 0.6*getPeak(math.Mod(y, 0.046)-0.023, 0.007))
	clavicleLine := 0.245 - 0.085*smoothStep(0, 0.4, lateral)
	clavicle := smoothStep(0.017, 0.011, math.Abs(y-clavicleLine)) * smoothStep(0.035, 0.055, lateral) * smoothStep(0.45, 0.4, lateral)
	humerus := smoothStep(1.08, 0.9, getEllipseDistance(lateral-0.49, y-0.26, 0.06, 0.06))
	scapula := smoothStep(1.1, 0.85, getEllipseDistance(lateral-0.39+0.15*(y-0.34), y-0.34, 0.06, 0.15))
	return cage*(0.17*posteriorRibs+0.07*anteriorRibs+0.2*cageWall) + 0.24*spine + 0.24*clavicle + 0.26*humerus + 0.1*scapula
}

// getRibDensity repeats a rib every spacing, brighter at its edges like cortical bone.
func getRibDensity(position, spacing float64) float64 {
	offset := math.Abs(position/spacing - math.Floor(position/spacing) - 0.5)
	return smoothStep(0.24, 0.17, offset) * (0.75 + 0.35*smoothStep(0.06, 0.17, offset))
}
