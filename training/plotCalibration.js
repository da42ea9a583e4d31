// Prints the shipped model's track record as an SVG calibration plot, for docs/calibration.svg.
import { formatShortDuration } from "@chocks/core/duration";
import { loadModel } from "@chocks/server/forecast/loadModel";
import { sum } from "d3-array";

const PIXELS_PER_POINT = 1.8;
const PLOT_SIZE = 100 * PIXELS_PER_POINT;
const MARGIN = 50;
const TICKS = [0, 50, 100];
const COLORS = { background: "#FCFBF7", grid: "#E0DCD2", text: "#655F56", marker: "#7D5E32" };

const scaleX = (percent) => (percent * PIXELS_PER_POINT).toFixed(1);
const scaleY = (percent) => scaleX(100 - percent);

function drawBand({ forecastPercent, onTimePercent, flightCount }, totalCount) {
  const radius = (2.5 + 7 * Math.sqrt(flightCount / totalCount)).toFixed(1);
  const center = `cx="${scaleX(forecastPercent)}" cy="${scaleY(onTimePercent)}"`;
  return `<circle ${center} r="${radius}" fill="${COLORS.marker}"/>`;
}

function drawTick(percent) {
  return `<text x="${scaleX(percent)}" y="${PLOT_SIZE + 16}">${percent}</text>
<text x="-6" y="${scaleY(percent)}" dy="4" text-anchor="end">${percent}</text>`;
}

function drawPanel({ horizonMin, bands }, panelIndex) {
  const totalCount = sum(bands, (band) => band.flightCount);
  const middle = PLOT_SIZE / 2;
  return `<g transform="translate(${MARGIN + panelIndex * (PLOT_SIZE + MARGIN)} ${MARGIN})">
<path d="M0 0H${PLOT_SIZE}V${PLOT_SIZE}H0ZM0 ${PLOT_SIZE}L${PLOT_SIZE} 0" fill="none" stroke="${COLORS.grid}"/>
<text x="${middle}" y="-14" font-weight="bold">${formatShortDuration(horizonMin)} before departure</text>
<text x="${middle}" y="${PLOT_SIZE + 34}">Forecast (%)</text>
<text transform="translate(-28 ${middle}) rotate(-90)">Arrived on time (%)</text>
${TICKS.map(drawTick).join("\n")}
${bands.map((band) => drawBand(band, totalCount)).join("\n")}
</g>`;
}

const { horizons } = (await loadModel()).trackRecord;
const width = horizons.length * (PLOT_SIZE + MARGIN) + MARGIN / 2;
const height = PLOT_SIZE + 2 * MARGIN;
console.log(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
<rect width="${width}" height="${height}" fill="${COLORS.background}"/>
<g font-family="sans-serif" font-size="12" text-anchor="middle" fill="${COLORS.text}">
${horizons.map(drawPanel).join("\n")}
</g>
</svg>`);
