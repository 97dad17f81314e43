.amount-slider {
  --reach: calc(var(--thumb-size) / 2 + (100% - var(--thumb-size)) * var(--share));
  appearance: none;
  width: 100%;
  height: 44px;
  margin: 0;
  border-radius: 6px;
  pointer-events: none;
  background:
    linear-gradient(to right, var(--fill) var(--reach), transparent var(--reach)) center / 100% 8px no-repeat,
    linear-gradient(var(--track) 0 0) center / calc(100% - 2px) 6px no-repeat,
    linear-gradient(var(--edge) 0 0) center / 100% 8px no-repeat;
}

/* A browser drops a whole rule that names another browser's thumb, so each has its own. */
.amount-slider::-webkit-slider-thumb {
  appearance: none;
  width: var(--thumb-size);
  height: var(--thumb-size);
  border: 3px solid var(--ring);
  border-radius: 50%;
  background: var(--thumb);
}

.amount-slider::-moz-range-thumb {
  box-sizing: border-box;
  width: var(--thumb-size);
  height: var(--thumb-size);
  border: 3px solid var(--ring);
  border-radius: 50%;
  background: var(--thumb);
}

:active > .amount-slider {
  --ring: var(--fill) !important;
}
