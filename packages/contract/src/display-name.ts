const ID_ENDING = 4;

/** A machine that nobody named has its serial as its name. It goes by its model and the serial's end. */
export function displayNameOf(machine: { name: string; serial: string; model: string }): string {
  const { name, serial, model } = machine;
  return name === serial && model ? `${model} ${serial.slice(-ID_ENDING)}` : name;
}
