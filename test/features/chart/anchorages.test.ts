import { computeMetresPerPixel, projectToOffset } from '../../../src/features/chart/camera/mercator';
import { updateCameraFit } from '../../../src/features/chart/camera/refitPolicy';
import { buildAnchorageFeatures, selectDrawnAnchorages } from '../../../src/features/chart/overlay/anchorages';
import { MARKER_RADII_PX } from '../../../src/features/chart/overlay/markerFeatures';
import { CENTRE } from '../../support/watchConstants';
import { getPosition } from './fixtures';

const createAnchorages = (offsetsM) => offsetsM.map((x) => ({ id: String(x), position: getPosition(x, 0) }));

test('draws both of two anchorages whose markers are 30 px apart', () => {
  const anchorages = createAnchorages([0, 30 * computeMetresPerPixel({ centre: CENTRE, zoom: 12 })]);
  expect(selectDrawnAnchorages(anchorages, 12)).toEqual(anchorages);
});

test('draws no second marker for an anchorage that is an earlier anchor', () => {
  const anchorages = createAnchorages([0, 100]);
  const earlierAnchors = [{ position: getPosition(0, 0), hasDragged: false, label: 'Held' }];
  expect(buildAnchorageFeatures(anchorages, earlierAnchors)).toEqual(buildAnchorageFeatures([anchorages[1]]));
});

test('fits the whole outermost marker into a small chart', () => {
  const anchorages = createAnchorages([0, -12_000, 12_000]);
  const viewport = { width: 288, height: 144, topInset: 0 };
  const { x } = projectToOffset(
    updateCameraFit(null, { scene: { anchorages }, viewport }).camera,
    anchorages[2].position,
  );
  expect(x + MARKER_RADII_PX.anchorage).toBeLessThan(viewport.width / 2);
});
