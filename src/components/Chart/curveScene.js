import { chartSizes } from '../theme/sizes';
import { createLinePath, getTicks, projectHour, projectLevel, projectPoints } from './frame';
import { placeLabels } from './placeLabels';

const { tickLabel, label } = chartSizes;

/** Lays out the grid, ticks, bands, curves and curve labels in a frame. */
export function buildCurveScene(frame, model, obstacles) {
  'worklet';
  const paths = { grid: '' };
  const positions = placeLabels(frame, model, obstacles);
  const ticks = getTicks(frame);
  const tickWidth = tickLabel.width * frame.fontScale;

  for (const hour of ticks.hours) {
    const x = projectHour(frame, hour);
    paths.grid += `M${x.toFixed(1)},0V${frame.height}`;
    positions[`hour-${hour}`] = { x: x - tickWidth / 2, y: frame.height + tickLabel.gap };
  }
  for (const level of ticks.levels) {
    const y = projectLevel(frame, level);
    paths.grid += `M0,${y.toFixed(1)}H${frame.width}`;
    positions[`level-${level}`] = {
      x: -tickWidth - tickLabel.gap,
      y: y - (label.height * frame.fontScale) / 2,
    };
  }
  for (const { id, upper, lower } of model.bands) {
    const outline = [...projectPoints(frame, upper), ...projectPoints(frame, lower).reverse()];
    paths[id] = `${createLinePath(outline)}Z`;
  }
  for (const { id, points } of model.lines) {
    paths[id] = createLinePath(projectPoints(frame, points));
  }
  return { paths, positions };
}
