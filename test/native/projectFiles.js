import fs from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import {IOS_DIRECTORY} from '../../dev/native/projectPaths';

const PNG_COLOR_TYPE_RGB = 2;

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  removeNSPrefix: true,
});

export const readBytes = (...segments) =>
  fs.readFileSync(path.join(...segments));

export const readText = (...segments) => readBytes(...segments).toString();

/** Attributes become properties without a namespace. Throws if malformed. */
export const readXml = (...segments) =>
  xmlParser.parse(readText(...segments), true);

export const readPlist = fileName =>
  plist.parse(readText(IOS_DIRECTORY, 'OnMinute', fileName));

export const readPngHeader = (...segments) => {
  const png = readBytes(...segments);
  return {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    isOpaque: png[25] === PNG_COLOR_TYPE_RGB,
  };
};

export const readXcodeObjects = () =>
  xcode
    .project(path.join(IOS_DIRECTORY, 'OnMinute.xcodeproj/project.pbxproj'))
    .parseSync().hash.project.objects;

/** Lists a section without the comment strings that the parser adds to it. */
export const listXcodeSection = section =>
  Object.values(section).filter(entry => entry.isa);

/** Returns the absolute paths of the files in the build phase `phaseType`. */
export const listBuildPhaseFiles = phaseType => {
  const objects = readXcodeObjects();
  const groups = listXcodeSection(objects.PBXGroup);
  const [phase] = listXcodeSection(objects[phaseType]);

  return phase.files.map(({value: buildFileId}) => {
    const {fileRef} = objects.PBXBuildFile[buildFileId];
    const group = groups.find(({children}) =>
      children.some(child => child.value === fileRef),
    );
    const filePath = objects.PBXFileReference[fileRef].path.replaceAll('"', '');
    return path.join(IOS_DIRECTORY, group.path ?? '', filePath);
  });
};
