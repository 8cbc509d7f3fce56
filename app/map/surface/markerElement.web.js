const SVG = 'http://www.w3.org/2000/svg';
const HALF = 22;
const NOTHING = {};
const BLANK = { lift: 0, paths: [], texts: [] };

const change = (node, name, value, before) => {
  if (value === before) return;
  if (value == null) node.removeAttribute(name);
  else node.setAttribute(name, value);
};

const rotation = ({ turn }) => (turn ? `rotate(${turn})` : undefined);

const drawPath = (node, path, before) => {
  change(node, 'd', path.d, before.d);
  change(node, 'fill', path.fill, before.fill);
  change(node, 'stroke', path.stroke, before.stroke);
  change(node, 'stroke-width', path.width, before.width);
  change(node, 'opacity', path.opacity, before.opacity);
  change(node, 'transform', rotation(path), rotation(before));
};

const drawText = (node, words, before) => {
  change(node, 'x', words.x, before.x ?? 0);
  change(node, 'y', words.y, before.y ?? 0);
  change(node, 'fill', words.color, before.color);
  change(node, 'stroke', words.halo, before.halo);
  change(node, 'font-size', words.size, before.size);
  change(node, 'font-family', words.font, before.font);
  if (words.text !== before.text) node.textContent = words.text;
};

const viewBoxOf = lift => `${-HALF} ${-HALF - lift} ${2 * HALF} ${2 * HALF}`;

/**
 * A 44-point target that holds a face as SVG; `surface.css` has what all share. Dressing it
 * anew changes only what differs, which costs a fraction of building a drawing.
 */
export default class MarkerElement {
  constructor(className) {
    this.element = document.createElement('div');
    this.element.className = `leaflet-marker-icon map-marker ${className}`;
    this.svg = document.createElementNS(SVG, 'svg');
    this.svg.setAttribute('aria-hidden', 'true');
    this.svg.setAttribute('viewBox', viewBoxOf(0));
    this.element.appendChild(this.svg);
    this.nodes = { path: [], text: [] };
    this.worn = { face: BLANK };
  }

  /** A twin that wears the same, made in one call instead of one for each attribute. */
  copy() {
    const element = this.element.cloneNode(true);
    const svg = element.firstChild;
    const parts = [...svg.children];
    const path = parts.splice(0, this.nodes.path.length);
    return Object.assign(Object.create(MarkerElement.prototype), this, {
      element,
      svg,
      nodes: { path, text: parts },
      motion: null,
    });
  }

  dress(marker) {
    const { element, worn } = this;
    const { face } = marker;
    this.worn = marker;
    change(element, 'data-marker', marker.id, worn.id);
    change(element, 'aria-label', marker.label, worn.label);
    if (face === worn.face) return;
    this.drawParts('path', face.paths, worn.face.paths, drawPath);
    this.drawParts('text', face.texts, worn.face.texts, drawText);
    if (face.lift === worn.face.lift) return;
    this.svg.setAttribute('viewBox', viewBoxOf(face.lift));
    element.style.top = `${-face.lift}px`;
  }

  drawParts(tag, parts, before, draw) {
    const nodes = this.nodes[tag];
    while (nodes.length > parts.length) nodes.pop().remove();
    // Paths lie under texts.
    const next = (tag === 'path' && this.nodes.text[0]) || null;
    parts.forEach((part, at) => {
      nodes[at] ??= this.svg.insertBefore(
        document.createElementNS(SVG, tag),
        next,
      );
      draw(nodes[at], part, before[at] ?? NOTHING);
    });
  }
}
