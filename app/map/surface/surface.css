/* With no tiles, dots show that the ground moves. */
.map-dots {
  position: absolute;
  width: 200vw;
  height: 200vh;
  margin: -100vh 0 0 -100vw;
  background: radial-gradient(var(--map-grid) 1px, transparent 1.3px) 0 0 / 32px
    32px;
}
.map-night {
  filter: invert(1) hue-rotate(180deg) brightness(0.85) saturate(0.5);
}
.map-marker {
  width: 44px;
  height: 44px;
  margin: -22px 0 0 -22px;
  border-radius: 50%;
}
.map-marker:focus-visible {
  outline: 3px solid var(--map-focus);
}
.map-marker svg {
  position: absolute;
  width: 44px;
  height: 44px;
  fill: none;
  stroke-linejoin: round;
  overflow: visible;
  pointer-events: none;
}
.map-marker.leaflet-interactive text {
  pointer-events: auto;
}
.map-marker text {
  stroke-width: 4;
  paint-order: stroke;
  text-anchor: middle;
  dominant-baseline: central;
  unicode-bidi: plaintext;
}
