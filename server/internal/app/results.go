package app

type resultArea struct{}

func (a *areas) wireResults(d *Dependencies) {
	a.resultArea = resultArea{}
}
