import {nanoid} from '@reduxjs/toolkit';
import {PermissionsAndroid, Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type {FileService, LocalFile} from '../files';
import {fetchFile} from './transfer';

const {fs, MediaCollection} = ReactNativeBlobUtil;
const FIRST_SCOPED_STORAGE_API_LEVEL = 29;

// The cache directory is private, left out of backups, and within the share sheet's file provider.
const getTemporaryDirectory = () => `${fs.dirs.CacheDir}/private-files`;
const getParentDirectory = (path: string) =>
  path.slice(0, path.lastIndexOf('/'));

/** Gives each file its own directory, since the share sheet shows the name that is on disk. */
async function createTemporaryPath(name: string): Promise<string> {
  const directory = `${getTemporaryDirectory()}/${nanoid()}`;
  await fs.mkdir(directory);
  return `${directory}/${name}`;
}

async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function saveToDownloads({path, name, contentType}: LocalFile) {
  if (Number(Platform.Version) < FIRST_SCOPED_STORAGE_API_LEVEL) {
    const status = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
    );
    if (status !== PermissionsAndroid.RESULTS.GRANTED) {
      throw new Error(`WRITE_EXTERNAL_STORAGE permission is ${status}`);
    }
  }
  await MediaCollection.copyToMediaStore(
    {name, parentFolder: 'Aclara', mimeType: contentType},
    'Download',
    path,
  );
}

async function saveToDocuments({path, name}: LocalFile) {
  const destination = `${fs.dirs.DocumentDir}/${name}`;
  // iOS refuses to copy over an existing file.
  await deletePath(destination);
  await fs.cp(path, destination);
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(destination);
}

export const fileService: FileService = {
  async downloadFile({url, contentType}, name, options) {
    const path = await createTemporaryPath(name);
    try {
      await fetchFile(url, {...options, path});
    } catch (error) {
      await deletePath(getParentDirectory(path));
      throw error;
    }
    return {path, name, contentType};
  },

  async loadDataUri({url, contentType}, options = {}) {
    const response = await fetchFile(url, options);
    return `data:${contentType};base64,${response.base64()}`;
  },

  deleteFile: file => deletePath(getParentDirectory(file.path)),

  clearTemporaryFiles: () => deletePath(getTemporaryDirectory()),

  saveFile: file =>
    Platform.OS === 'android' ? saveToDownloads(file) : saveToDocuments(file),

  async shareFile(file) {
    let {path} = file;
    if (Platform.OS === 'android') {
      // The receiving app reads the file later, perhaps after its viewer has deleted it.
      path = await createTemporaryPath(file.name);
      await fs.cp(file.path, path);
    }
    await Share.open({
      url: `file://${path}`,
      type: file.contentType,
      failOnCancel: false,
    });
  },

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
};
