img,
video {
  display: block;
  width: 100%;
  aspect-ratio: 3/2;
  border-radius: 8px;
  background: var(--surface-muted);
}
img {
  object-fit: cover;
}
video {
  background: var(--media-background);
}
.gallery,
.comparison {
  display: flex;
  gap: 8px;
}
.gallery {
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}
.gallery > * {
  flex: 1 0 88%;
  min-width: 0;
  scroll-snap-align: center;
}
.voice-note {
  margin: 0;
  padding: 16px;
  border-radius: 8px;
  background: var(--primary-soft);
}
audio {
  width: 100%;
  margin-top: 12px;
}
.tags {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}
.badge,
.comparison span {
  display: inline-block;
  margin-right: 4px;
  padding: 3px 8px;
  border-radius: 4px;
  font-size: 0.75rem;
  font-weight: 700;
  text-transform: uppercase;
}
.badge svg {
  width: 1.1em;
  margin-right: 5px;
  vertical-align: -0.15em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}
.neutral {
  background: var(--surface-muted);
}
.user-text {
  white-space: pre-line;
}
.card .button {
  margin-bottom: 0;
}
.comparison a {
  position: relative;
  flex: 1;
}
.comparison span {
  position: absolute;
  bottom: 8px;
  left: 8px;
  background: var(--surface);
}
ol {
  padding: 0 0 0 6px;
  list-style: none;
}
li {
  position: relative;
  padding: 0 0 20px 20px;
  border-left: 2px solid var(--border);
}
li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}
li::before {
  content: '';
  position: absolute;
  left: -13px;
  padding: 6px;
  border: 6px solid var(--surface);
  border-radius: 50%;
  background: var(--input-border) padding-box;
}
.status-change::before {
  background-color: var(--primary);
}
.resolved::before {
  background-color: var(--success);
}
li p {
  margin: 6px 0 0;
}
li img {
  width: 180px;
}
