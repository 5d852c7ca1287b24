export function atOnce(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

export const statusesOf = (answers) => answers.map((answer) => answer.status).sort();
