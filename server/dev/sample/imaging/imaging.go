// Package imaging draws synthetic medical images for the sample data. None comes from a person.
package imaging

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gomedium"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
	"golang.org/x/sync/errgroup"

	"aclara.mx/server/internal/api"
)

const syntheticMark = "IMAGEN SINTÉTICA · NO ES DE UN PACIENTE"

// Image is an encoded image of a series.
type Image struct {
	Label         string
	Width, Height int
	ContentType   api.FileContentType
	Content       []byte
}

type view struct {
	label string
	draw  func() draw.Image
}

var viewsByModality = map[api.Modality][]view{
	api.ModalityXray: {{"Posteroanterior", drawChest}},
	api.ModalityMammogram: {
		{"CC derecha", breastView{marker: "R CC", isRight: true, scale: 4, seed: 3}.draw},
		{"CC izquierda", breastView{marker: "L CC", scale: 1, seed: 17}.draw},
		{"MLO derecha", breastView{marker: "R MLO", isRight: true, isOblique: true, scale: 1, seed: 31}.draw},
		{"MLO izquierda", breastView{marker: "L MLO", isOblique: true, scale: 1, seed: 47}.draw},
	},
	api.ModalityEcg: {
		{"Derivaciones I, II y III", limbLeads.draw},
		{"Derivaciones aVR, aVL y aVF", augmentedLeads.draw},
		{"Derivaciones V1, V3 y V6", chestLeads.draw},
	},
	api.ModalityColposcopy: {
		{"Luz blanca", func() draw.Image { return drawCervix(whiteLight) }},
		{"Filtro verde", func() draw.Image { return drawCervix(greenFilter) }},
	},
}

// RenderSeries draws the series of a modality. The first mammogram is 4,000 × 5,000 pixels.
func RenderSeries(modality api.Modality) ([]Image, error) {
	views := viewsByModality[modality]
	images := make([]Image, len(views))
	var group errgroup.Group
	for index, view := range views {
		group.Go(func() error {
			canvas := view.draw()
			size := canvas.Bounds().Size()
			markColor := color.Color(color.White)
			if modality == api.ModalityEcg {
				markColor = traceColor
			}
			drawCenteredText(canvas, syntheticMark, image.Pt(size.X/2, size.Y-size.X/40), size.X/44, markColor)

			var content bytes.Buffer
			if err := jpeg.Encode(&content, canvas, &jpeg.Options{Quality: 82}); err != nil {
				return fmt.Errorf("encode %s view %q: %w", modality, view.label, err)
			}
			images[index] = Image{view.label, size.X, size.Y, api.FileContentTypeImageJpeg, content.Bytes()}
			return nil
		})
	}
	return images, group.Wait()
}

// The font is compiled in, so neither parsing it nor sizing it can fail.
var labelFont, _ = opentype.Parse(gomedium.TTF)

func drawCenteredText(canvas draw.Image, text string, baseline image.Point, size int, textColor color.Color) {
	face, _ := opentype.NewFace(labelFont, &opentype.FaceOptions{Size: float64(size), DPI: 72})
	drawer := font.Drawer{Dst: canvas, Src: image.NewUniform(textColor), Face: face, Dot: fixed.P(baseline.X, baseline.Y)}
	drawer.Dot.X -= drawer.MeasureString(text) / 2
	drawer.DrawString(text)
}
