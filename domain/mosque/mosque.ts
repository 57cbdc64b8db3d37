/** The mosque whose times a Place follows. */
export interface Mosque {
  name: string;
}
