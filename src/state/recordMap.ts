export type RecordMap<Value> = ReadonlyMap<string, Value>;

/** Returns a copy of map in which each of records is added or replaced. */
export function putRecords<Value extends { id: string }>(
  map: RecordMap<Value>,
  records: Value[],
): RecordMap<Value> {
  const nextMap = new Map(map);
  records.forEach(record => nextMap.set(record.id, record));
  return nextMap;
}

/** Returns a copy of map without id. */
export function omitRecord<Value>(map: RecordMap<Value>, id: string): RecordMap<Value> {
  const nextMap = new Map(map);
  nextMap.delete(id);
  return nextMap;
}
