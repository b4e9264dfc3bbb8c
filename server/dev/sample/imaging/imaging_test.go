package imaging_test

import (
	"bytes"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/sample/imaging"
	"aclara.mx/server/internal/api"
)

func TestRenderSeries_DeclaresTheEncodedSize(t *testing.T) {
	expectedFirstSizes := map[api.Modality][2]int{
		api.ModalityXray:       {1600, 1700},
		api.ModalityMammogram:  {4000, 5000},
		api.ModalityEcg:        {1680, 1440},
		api.ModalityColposcopy: {1000, 900},
	}
	for modality, expected := range expectedFirstSizes {
		t.Run(string(modality), func(t *testing.T) {
			images, err := imaging.RenderSeries(modality)
			require.NoError(t, err)

			actual, err := jpeg.DecodeConfig(bytes.NewReader(images[0].Content))
			require.NoError(t, err)
			assert.Equal(t, expected, [2]int{actual.Width, actual.Height})
			assert.Equal(t, expected, [2]int{images[0].Width, images[0].Height})
		})
	}
}
