import fs from 'node:fs';
import path from 'node:path';

export const writeAsset = (directory, relativePath, contents) => {
  const filePath = path.join(directory, relativePath);
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, contents);
};
