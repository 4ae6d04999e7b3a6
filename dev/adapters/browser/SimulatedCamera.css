.simulated-camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background:
    radial-gradient(circle at 20% 36%, #5f4b78 0, transparent 42%),
    radial-gradient(circle at 92% 61%, #3a6078 0, transparent 42%), #252833;
}

.simulated-camera[data-torch='true'] {
  filter: brightness(1.5);
}

.simulated-camera canvas {
  /* The QR library sets the canvas's size inline. */
  width: min(150px, 20vh) !important;
  height: auto !important;
  border-radius: 10px;
  opacity: 0.9;
  rotate: -7deg;
}
