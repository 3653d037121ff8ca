const INITIAL_CAPACITY = 16;
const GROWTH_FACTOR = 4;

/** A reusable list of nodes. It grows several times faster than an array does with `push`. */
export class NodeBuffer {
  length = 0;
  private nodes = new Int32Array(INITIAL_CAPACITY);

  addNode(node: number): void {
    if (this.length === this.nodes.length) this.growCapacity();
    this.nodes[this.length++] = node;
  }

  /** The range is clamped, as in `Array.slice`. */
  copyNodes(start: number = 0, end: number = this.length): number[] {
    const copy = new Array<number>(Math.max(0, Math.min(end, this.length) - start));
    for (let index = 0; index < copy.length; index++) copy[index] = this.nodes[start + index];
    return copy;
  }

  private growCapacity(): void {
    const grown = new Int32Array(this.length * GROWTH_FACTOR);
    grown.set(this.nodes);
    this.nodes = grown;
  }
}
