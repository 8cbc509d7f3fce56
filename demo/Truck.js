import { headingOf, streetPath, toLatLng } from './streets.js';

const SPEED_M_PER_S = 9;

/** Drives its route round and round, along the streets. */
export class Truck {
  #next = 0;

  constructor({ vehicle, depot, stops, driver }) {
    Object.assign(this, { vehicle, stops, driver, spot: depot, heading: 0 });
    const calls = [{ spot: depot }, ...stops, { spot: depot }];
    this.corners = calls.slice(1).flatMap((call, index) =>
      streetPath(calls[index].spot, call.spot).map(spot => ({
        spot,
        container: spot === call.spot && call.sensorId && call,
      })),
    );
  }

  /** Moves on, and gives the containers it reached. */
  drive(seconds) {
    const reached = [];
    for (let left = seconds * SPEED_M_PER_S; left > 0;) {
      const { spot, container } = this.corners[this.#next];
      const [dx, dy] = [spot.x - this.spot.x, spot.y - this.spot.y];
      const gap = Math.hypot(dx, dy);
      if (gap > 1) this.heading = headingOf(this.spot, spot);
      if (gap > left) {
        this.spot = {
          x: this.spot.x + (dx * left) / gap,
          y: this.spot.y + (dy * left) / gap,
        };
        break;
      }
      this.spot = spot;
      left -= gap;
      if (container) reached.push(container);
      this.#next = (this.#next + 1) % this.corners.length;
    }
    return reached;
  }

  fix(ms) {
    return {
      trackerId: this.vehicle.trackerId,
      ...toLatLng(this.spot),
      heading: this.heading,
      at: new Date(ms).toISOString(),
    };
  }
}
