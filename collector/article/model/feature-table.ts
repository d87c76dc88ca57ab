/** Features by name. Every row has the same groups with the same names, in the same order. */
export type FeatureGroup = Readonly<Record<string, number>>;

/** A tree names a feature in one byte. */
export const ROW_WIDTH = 256;

/** Gives the log-odds that a row of a table's values is main content. */
export type Classifier = (values: Uint8ClampedArray, row: number) => number;

/** One row of features for each passage, each feature a byte. */
export class FeatureTable {
  readonly values: Uint8ClampedArray;
  width = 0;
  private readonly firstRows: Record<string, FeatureGroup>[] = [];

  constructor(rows: number) {
    this.values = new Uint8ClampedArray(rows * ROW_WIDTH);
  }

  /** The name of each column, as `group.feature`. */
  get names(): string[] {
    return this.firstRows
      .flatMap((groups) => Object.entries(groups))
      .flatMap(([group, features]) => Object.keys(features).map((name) => `${group}.${name}`));
  }

  /** Starts more columns, and gives the function that fills them for a row. */
  addColumns(): (row: number, groups: Record<string, FeatureGroup>) => void {
    const { values, width: start } = this;
    // Neighbouring rows share most of their groups, whose bytes are then copied.
    const last: { features: FeatureGroup; from: number; to: number }[] = [];
    return (row, groups) => {
      let at = row * ROW_WIDTH + start;
      const all = Object.values(groups);
      for (let place = 0; place < all.length; place++) {
        const features = all[place] as FeatureGroup;
        const written = last[place];
        const from = at;
        if (written?.features === features) {
          values.copyWithin(at, written.from, written.to);
          at += written.to - written.from;
        } else {
          for (const name in features) values[at++] = features[name] as number;
          last[place] = { features, from, to: at };
        }
      }
      if (this.width === start) this.firstRows.push(groups);
      this.width = at - row * ROW_WIDTH;
    };
  }
}
