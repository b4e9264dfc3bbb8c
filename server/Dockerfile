FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags=-s -o /server ./cmd/server

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /server /server
# The scraper connects from outside the container. Publish only port 8080.
ENV METRICS_ADDRESS=:9090
EXPOSE 8080 9090
ENTRYPOINT ["/server"]
