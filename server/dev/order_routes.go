package main

import (
	"context"
	"errors"
	"net/http"
	"reflect"

	"github.com/gofiber/fiber/v3"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"aclara.mx/server/dev/sample"
	"aclara.mx/server/internal/analyte"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/app"
	"aclara.mx/server/internal/order"
	"aclara.mx/server/internal/problem"
)

const listedOrderCount = 20

var nextStatuses = map[api.StudyStatus]api.StudyStatus{
	api.StudyStatusRegistered:     api.StudyStatusSampleTaken,
	api.StudyStatusSampleRejected: api.StudyStatusSampleTaken,
	api.StudyStatusSampleTaken:    api.StudyStatusInProcess,
	api.StudyStatusInProcess:      api.StudyStatusValidated,
	api.StudyStatusWithdrawn:      api.StudyStatusValidated,
	api.StudyStatusValidated:      api.StudyStatusDelivered,
}

// nextStep is the change that advancing an order would make.
type nextStep struct {
	OrderID    string          `json:"orderId"`
	Folio      string          `json:"folio"`
	PersonName string          `json:"personName"`
	StudyID    string          `json:"studyId"`
	Status     api.StudyStatus `json:"status"`
	studyIndex int
}

// registerOrderRoutes adds the routes through which the preview simulates the lab's system.
func registerOrderRoutes(application *app.App, lab *sample.Client) {
	application.Router.Get("/dev/orders", func(c fiber.Ctx) error {
		var orders []order.Order
		if err := application.DB.WithContext(c.Context()).Order("ordered_at DESC").Limit(listedOrderCount).Find(&orders).Error; err != nil {
			return err
		}
		steps := []nextStep{}
		for _, stored := range orders {
			if step, found := findNextStep(stored); found {
				steps = append(steps, step)
			}
		}
		return c.JSON(steps)
	})

	application.Router.Post("/dev/orders/:orderId/advance", func(c fiber.Ctx) error {
		var stored order.Order
		err := application.DB.WithContext(c.Context()).Where("id = ?", c.Params("orderId")).Take(&stored).Error
		if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		step, found := findNextStep(stored)
		if !found {
			return problem.NotFound("order with a next status")
		}
		if err := publishStep(c.Context(), lab, stored, step); err != nil {
			return err
		}
		return c.JSON(step)
	})
}

// findNextStep advances the studies without a result first, and only then delivers.
func findNextStep(stored order.Order) (nextStep, bool) {
	for _, isReady := range []bool{false, true} {
		for index, study := range stored.Studies {
			if status, found := nextStatuses[study.Status]; found && study.IsReady() == isReady {
				return nextStep{stored.ID, stored.Folio, stored.PersonName, study.StudyID, status, index}, true
			}
		}
	}
	return nextStep{}, false
}

func publishStep(ctx context.Context, lab *sample.Client, stored order.Order, step nextStep) error {
	input := rebuildInput(stored)
	study := &input.Studies[step.studyIndex]
	study.Status = step.Status
	if step.Status != api.StudyStatusDelivered {
		study.StatusNote = nil
	}
	if step.Status == api.StudyStatusValidated {
		uploader, err := sample.NewResultUploader(ctx, lab)
		if err != nil {
			return err
		}
		if err := uploader.AddResult(ctx, input, study); err != nil {
			return err
		}
	}
	return lab.Call(ctx, http.MethodPut, "/lab/orders/"+stored.ID, input, nil)
}

// rebuildInput returns the next revision of stored, with nothing changed.
func rebuildInput(stored order.Order) api.OrderInput {
	input := api.OrderInput{
		Revision:   stored.Revision + 1,
		Folio:      stored.Folio,
		PersonName: stored.PersonName,
		BirthDate:  types.Date{Time: stored.BirthDate},
		BranchID:   stored.BranchID,
		Date:       stored.OrderedAt,
	}
	for _, study := range stored.Studies {
		studyInput := api.OrderStudyInput{
			StudyID:          study.StudyID,
			Status:           study.Status,
			StatusNote:       study.StatusNote,
			EstimatedReadyAt: study.EstimatedReadyAt,
			ResultFileKey:    study.ResultFileKey,
			ImageSeries:      study.ImageSeries,
		}
		for _, value := range study.Values {
			studyInput.Values = append(studyInput.Values, rebuildValueInput(value))
		}
		input.Studies = append(input.Studies, studyInput)
	}
	return input
}

// rebuildValueInput leaves out a flag that the server computes, since adding one is a correction.
func rebuildValueInput(value api.ResultValue) api.ResultValueInput {
	input := api.ResultValueInput{
		AnalyteCode: value.AnalyteCode, Name: value.Name, ValueText: value.ValueText,
		Unit: value.Unit, ReferenceRange: value.ReferenceRange,
	}
	if !reflect.DeepEqual(analyte.EvaluateValue(input).Flag, value.Flag) {
		input.Flag = value.Flag
	}
	return input
}
