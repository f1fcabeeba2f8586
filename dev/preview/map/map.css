.map {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: light-dark(#e8ecf0, #1a2436);
}

/* Leaflet's blend mode, meant for image tiles, draws seams between these. */
.map .leaflet-tile {
  mix-blend-mode: normal;
}

.map-marker {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  cursor: inherit;
}

.map-marker-center {
  transform: translate(-50%, -50%);
}

.map-marker-bottom {
  transform: translate(-50%, -100%);
}

.map-cluster {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  border: 6px solid #0f172a33;
  border-radius: 50%;
  box-shadow: inset 0 0 0 1.5px #ffffff;
  background: #0f172a padding-box;
  color: #ffffff;
  font: 14px Inter-Bold;
}

.map-accuracy-circle {
  fill: #2563eb;
  fill-opacity: 0.14;
  stroke: #2563eb;
  stroke-opacity: 0.45;
  stroke-width: 1;
}
