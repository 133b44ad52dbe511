export interface PayRun {
  id: string;
  weekStart: string;
  createdAt: number;
}

/** `counters/{name}` */
export interface Counter {
  value: number;
}
