package catalog

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"sync"

	"aclara.mx/server/internal/api"
)

// Snapshot is an immutable view of the catalog at one version.
type Snapshot struct {
	version    int64
	studies    map[string]*Study
	branches   map[string]*Branch
	articles   map[string]*api.GuideArticle
	labProfile *api.LabProfile

	// Encoding is lazy, so publishing thousands of studies does not compress the catalog each time.
	getStudiesResponse  func() (*encodedResponse, error)
	getBranchesResponse func() (*encodedResponse, error)
	getGuideResponse    func() (*encodedResponse, error)
}

// FindStudy returns the study with the given ID, active or not.
func (snapshot *Snapshot) FindStudy(studyID string) (*Study, bool) {
	study, found := snapshot.studies[studyID]
	return study, found
}

// FindBranch returns the branch with the given ID, active or not.
func (snapshot *Snapshot) FindBranch(branchID string) (*Branch, bool) {
	branch, found := snapshot.branches[branchID]
	return branch, found
}

// ListActiveBranches returns the active branches ordered by ID.
func (snapshot *Snapshot) ListActiveBranches() []*Branch {
	return slices.DeleteFunc(sortByKey(snapshot.branches), func(branch *Branch) bool { return !branch.Active })
}

// ProvidesStudies reports whether branch provides every study in studyIDs. It ignores the active
// flags, because a study that was paid for stays redeemable after it leaves the catalog.
func (snapshot *Snapshot) ProvidesStudies(branch *Branch, studyIDs []string) bool {
	for _, studyID := range studyIDs {
		study, found := snapshot.studies[studyID]
		if !found || !snapshot.providesStudy(branch, study) {
			return false
		}
	}
	return true
}

func (snapshot *Snapshot) providesStudy(branch *Branch, study *Study) bool {
	if study.Category != api.StudyCategoryPackages || len(study.IncludedStudyIds) == 0 {
		return branch.performsStudy(study)
	}
	for _, includedID := range study.IncludedStudyIds {
		included, found := snapshot.studies[includedID]
		if !found || !branch.performsStudy(included) {
			return false
		}
	}
	return !slices.Contains(branch.ExcludedStudyIds, study.ID)
}

func newSnapshot(version int64) *Snapshot {
	snapshot := &Snapshot{
		version:  version,
		studies:  map[string]*Study{},
		branches: map[string]*Branch{},
		articles: map[string]*api.GuideArticle{},
	}
	snapshot.getStudiesResponse = sync.OnceValues(func() (*encodedResponse, error) {
		return encodeResponse(slices.DeleteFunc(sortByKey(snapshot.studies), func(study *Study) bool { return !study.Active }))
	})
	snapshot.getBranchesResponse = sync.OnceValues(func() (*encodedResponse, error) {
		return encodeResponse(snapshot.ListActiveBranches())
	})
	snapshot.getGuideResponse = sync.OnceValues(func() (*encodedResponse, error) {
		guide := api.Guide{Articles: []api.GuideArticle{}, LabProfile: snapshot.labProfile}
		for _, article := range sortByKey(snapshot.articles) {
			guide.Articles = append(guide.Articles, *article)
		}
		return encodeResponse(guide)
	})
	return snapshot
}

// applyChanges returns a new snapshot with changes, which are ordered by version. It skips those
// that a concurrent refresh has already applied.
func (snapshot *Snapshot) applyChanges(changes []entryChange) (*Snapshot, error) {
	changes = slices.DeleteFunc(changes, func(change entryChange) bool { return change.Version <= snapshot.version })
	if len(changes) == 0 {
		return snapshot, nil
	}
	next := newSnapshot(changes[len(changes)-1].Version)
	maps.Copy(next.studies, snapshot.studies)
	maps.Copy(next.branches, snapshot.branches)
	maps.Copy(next.articles, snapshot.articles)
	next.labProfile = snapshot.labProfile
	for _, change := range changes {
		if err := next.applyChange(change); err != nil {
			return nil, fmt.Errorf("decode %s row %q: %w", change.Table, change.ID, err)
		}
	}
	return next, nil
}

func (snapshot *Snapshot) applyChange(change entryChange) (err error) {
	switch change.Table {
	case studiesTable:
		snapshot.studies[change.ID], err = decodeStudy(change)
	case branchesTable:
		snapshot.branches[change.ID], err = decodeBranch(change)
	case articlesTable:
		article := &api.GuideArticle{ID: change.ID, UpdatedAt: change.UpdatedAt.UTC()}
		err = json.Unmarshal(change.Document, &article)
		snapshot.articles[change.ID] = article
		if article == nil {
			delete(snapshot.articles, change.ID)
		}
	case labProfileTable:
		snapshot.labProfile = &api.LabProfile{}
		err = json.Unmarshal(change.Document, snapshot.labProfile)
	}
	return err
}

// sortByKey gives every replica the same order, and therefore the same ETag.
func sortByKey[Entry any](entries map[string]Entry) []Entry {
	sorted := make([]Entry, 0, len(entries))
	for _, key := range slices.Sorted(maps.Keys(entries)) {
		sorted = append(sorted, entries[key])
	}
	return sorted
}
