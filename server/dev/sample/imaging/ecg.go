package imaging

import (
	"image"
	"image/color"
	"image/draw"
	"math"
)

// Standard paper: 25 mm per second and 10 mm per millivolt.
const (
	pixelsPerMillimeter = 16
	pixelsPerSecond     = 25 * pixelsPerMillimeter
	pixelsPerMillivolt  = 10 * pixelsPerMillimeter
	ecgWidth, ecgHeight = 105 * pixelsPerMillimeter, 90 * pixelsPerMillimeter
	beatSeconds         = 60.0 / 72
	traceHalfWidth      = 2
)

var (
	paperColor     = color.RGBA{255, 247, 245, 255}
	minorGridColor = color.RGBA{247, 214, 212, 255}
	majorGridColor = color.RGBA{236, 163, 160, 255}
	traceColor     = color.RGBA{24, 28, 32, 255}
)

// lead holds the amplitude of each wave in millivolts.
type lead struct {
	name          string
	p, q, r, s, t float64
}

type leadGroup [3]lead

var (
	limbLeads      = leadGroup{{"I", 0.09, -0.06, 0.8, -0.14, 0.22}, {"II", 0.15, -0.09, 1.25, -0.24, 0.33}, {"III", 0.06, -0.03, 0.45, -0.1, 0.11}}
	augmentedLeads = leadGroup{{"aVR", -0.12, 0.07, -1.02, 0.19, -0.27}, {"aVL", 0.02, -0.02, 0.18, -0.02, 0.06}, {"aVF", 0.1, -0.06, 0.85, -0.17, 0.22}}
	chestLeads     = leadGroup{{"V1", 0.06, 0, 0.25, -0.9, -0.08}, {"V3", 0.08, 0, 0.85, -0.75, 0.42}, {"V6", 0.09, -0.1, 1.2, -0.1, 0.28}}
)

func (g leadGroup) draw() draw.Image {
	canvas := image.NewRGBA(image.Rect(0, 0, ecgWidth, ecgHeight))
	fillRectangle(canvas, canvas.Rect, paperColor)
	drawGrid(canvas, pixelsPerMillimeter, 1, minorGridColor)
	drawGrid(canvas, 5*pixelsPerMillimeter, 2, majorGridColor)
	for index, lead := range g {
		baseline := (20 + 25*index) * pixelsPerMillimeter
		lead.drawTrace(canvas, baseline)
		drawCenteredText(canvas, lead.name, image.Pt(60, baseline+90), 48, traceColor)
	}
	drawCenteredText(canvas, "25 mm/s · 10 mm/mV · 72 lpm", image.Pt(ecgWidth-290, 56), 36, traceColor)
	return canvas
}

func (l lead) drawTrace(canvas *image.RGBA, baseline int) {
	getRow := func(column int) int {
		return baseline - int(l.getMillivolts(float64(column)/pixelsPerSecond)*pixelsPerMillivolt)
	}
	for column := range ecgWidth {
		segment := image.Rect(column, getRow(column), column+1, getRow(column+1))
		fillRectangle(canvas, segment.Inset(-traceHalfWidth), traceColor)
	}
}

func (l lead) getMillivolts(seconds float64) float64 {
	phase := math.Mod(seconds, beatSeconds)
	baselineWander := 0.03 * (getNoise(seconds*1.5, l.r*40) - 0.5)
	return baselineWander + l.p*getPeak(phase-0.2, 0.055) + l.q*getPeak(phase-0.335, 0.015) +
		l.r*getPeak(phase-0.36, 0.027) + l.s*getPeak(phase-0.39, 0.022) + l.t*getPeak(phase-0.6, 0.11)
}

func drawGrid(canvas *image.RGBA, spacing, lineWidth int, lineColor color.RGBA) {
	for offset := 0; offset < ecgWidth; offset += spacing {
		fillRectangle(canvas, image.Rect(offset, 0, offset+lineWidth, ecgHeight), lineColor)
		fillRectangle(canvas, image.Rect(0, offset, ecgWidth, offset+lineWidth), lineColor)
	}
}

func fillRectangle(canvas *image.RGBA, area image.Rectangle, fillColor color.RGBA) {
	draw.Draw(canvas, area, image.NewUniform(fillColor), image.Point{}, draw.Src)
}
