import {darkColors, lightColors as colors} from '../../styles/colors';
import {MIN_TOUCH_TARGET} from '../../styles/tokens';
import {PANNELLUM_SCRIPT, PANNELLUM_STYLES} from './pannellum.generated';
import {VIEWER_SCRIPT} from './viewerScript';

// The app draws the loading and error states, so pannellum's own are hidden.
const VIEWER_STYLES = `
html, body, .pnlm-container { height: 100%; margin: 0; overflow: hidden; background: ${colors.background}; }
@media (prefers-color-scheme: dark) { html, body, .pnlm-container { background: ${darkColors.background}; } }
.pnlm-load-box, .pnlm-error-msg, .pnlm-about-msg { display: none !important; }
.hotspot button {
  position: relative; display: block; box-sizing: border-box; padding: 0;
  width: ${MIN_TOUCH_TARGET}px; height: ${MIN_TOUCH_TARGET}px;
  border: 3px solid ${colors.onPrimary}; border-radius: 50%; background: ${colors.primary};
  box-shadow: 0 0 0 6px ${colors.onPrimary}55; cursor: pointer;
}
.hotspot button:active { opacity: 0.65; }
.hotspot button::before {
  content: ''; position: absolute; top: 17px; left: 14px; width: 11px; height: 11px;
  border: solid ${colors.onPrimary}; border-width: 3px 0 0 3px; border-radius: 2px; transform: rotate(45deg);
}
.hotspot span {
  position: absolute; top: calc(100% + 14px); left: 50%; transform: translateX(-50%);
  max-width: 180px; padding: 5px 12px; border-radius: 16px;
  overflow: hidden; text-overflow: ellipsis; white-space: nowrap;
  font: 600 14px/20px system-ui, sans-serif; color: ${colors.onOverlay}; background: ${colors.overlay};
}`;

/** A constant: tour content reaches the page only as JSON messages, and is never parsed as HTML. */
export const VIEWER_DOCUMENT = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${PANNELLUM_STYLES}${VIEWER_STYLES}</style>
</head>
<body>
<script>${PANNELLUM_SCRIPT}</script>
<script>${VIEWER_SCRIPT}</script>
</body>
</html>`;
