/** Runs in the web view, after pannellum. viewerMessages.ts describes the messages that it receives and posts. */
export const VIEWER_SCRIPT = `
const DOWNLOAD_TIMEOUT_MS = 60000;
const INITIAL_VERTICAL_FOV_RAD = 1.75;
const MAX_PRESS_MOVEMENT_PX = 8;
const TURN_DURATION_MS = 300;
const TURN_FOV_RATIO = 0.75;

let scene = null;
let download = null;
let viewer = null;
let hotspotIds = [];
let pressStart = null;

function postEvent(event) {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function createHotspotButton(label, index) {
  const button = document.createElement('button');
  button.appendChild(document.createElement('span')).textContent = label;
  button.addEventListener('click', () => postEvent({type: 'hotspotPress', index}));
  return button;
}

function renderHotspots() {
  hotspotIds.forEach(id => viewer.removeHotSpot(id));
  hotspotIds = scene.hotspots.map(({yaw, pitch, label}, index) => {
    const id = 'hotspot-' + index;
    const createTooltipFunc = element => element.append(createHotspotButton(label, index));
    viewer.addHotSpot({id, yaw, pitch, cssClass: 'hotspot', createTooltipFunc});
    return id;
  });
}

function turnView({yaw, pitch}) {
  const durationMs = matchMedia('(prefers-reduced-motion)').matches ? 0 : TURN_DURATION_MS;
  viewer.lookAt(pitch, yaw, undefined, durationMs);
}

function turnByStep(direction) {
  if (!viewer || download) return;
  const stepDeg = viewer.getHfov() * TURN_FOV_RATIO;
  turnView({yaw: viewer.getYaw() + (direction === 'left' ? -stepDeg : stepDeg), pitch: viewer.getPitch()});
}

function createViewer(image) {
  const container = document.createElement('div');
  document.body.replaceChildren(container);
  const halfFovRad = Math.atan((Math.tan(INITIAL_VERTICAL_FOV_RAD / 2) * innerWidth) / innerHeight);
  return pannellum.viewer(container, {
    panorama: image,
    autoLoad: true,
    showControls: false,
    ignoreGPanoXMP: true,
    hfov: (halfFovRad * 360) / Math.PI,
    minHfov: 25,
    maxHfov: 100,
  });
}

// The page downloads the image itself, because pannellum can neither cancel a download nor time it out.
async function loadImage(imageUrl) {
  download?.abort();
  const controller = (download = new AbortController());
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  const probe = new Image();
  try {
    const response = await fetch(imageUrl, {signal: controller.signal});
    probe.src = URL.createObjectURL(await response.blob());
    // Rejects for an error page, which pannellum would wait on forever.
    await new Promise((resolve, reject) => Object.assign(probe, {onload: resolve, onerror: reject}));
    if (controller !== download) return;
    viewer?.destroy();
    hotspotIds = [];
    viewer = createViewer(probe.src);
    await new Promise((resolve, reject) => viewer.on('load', resolve).on('error', reject));
    if (controller !== download) return;
    download = null;
    renderHotspots();
    postEvent({type: 'load', imageUrl});
  } catch {
    if (controller === download) postEvent({type: 'error', imageUrl});
  } finally {
    clearTimeout(timer);
    URL.revokeObjectURL(probe.src);
  }
}

function showScene(nextScene) {
  const previousImageUrl = scene?.imageUrl;
  scene = nextScene;
  if (scene.imageUrl !== previousImageUrl) loadImage(scene.imageUrl);
  else if (!download) {
    renderHotspots();
    if (scene.focus) turnView(scene.focus);
  }
}

addEventListener('message', ({data}) => {
  const message = JSON.parse(data);
  if (message.turn) turnByStep(message.turn);
  else showScene(message);
});

addEventListener('pointerdown', event => {
  pressStart = event.isPrimary && !event.target.closest('button') ? event : null;
}, true);

addEventListener('pointerup', event => {
  if (!pressStart || !viewer || download) return;
  const movement = Math.hypot(event.clientX - pressStart.clientX, event.clientY - pressStart.clientY);
  if (movement > MAX_PRESS_MOVEMENT_PX) return;
  const [pitch, yaw] = viewer.mouseEventToCoords(event);
  postEvent({type: 'press', yaw, pitch});
}, true);

postEvent({type: 'ready'});
`;
