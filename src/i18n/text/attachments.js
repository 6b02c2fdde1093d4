import { LIMITS } from '../../../domain/limits.js';

const count = LIMITS.attachmentsPerCase;
const megabytes = LIMITS.attachmentBytes / 2 ** 20;

export const en = {
  title: 'Attachments',
  none: 'No photos or documents yet.',
  offline: 'Attachments need a connection.',
  restricted: { one: '1 restricted file', other: '{{count}} restricted files' },
  limits: `{{used}} of ${count} files · up to ${megabytes} MB each`,
  camera: 'Camera',
  gallery: 'Gallery',
  pdf: 'PDF',
  openSettings: 'Open settings',
  open: 'Open {{name}}',
  removeNamed: 'Remove {{name}}',
  sending: 'Sending {{name}}',
  waiting: 'Not sent yet',
  failed: 'Not sent',
  notAttached: '{{name}} was not attached',
  delete: {
    title: 'Delete this file?',
    message: '{{name}} will be deleted from the case for everyone.',
    confirm: 'Delete',
  },
  viewer: {
    close: 'Close',
    previous: 'Previous photo',
    next: 'Next photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    save: 'Save or share',
    position: '{{position}} of {{total}}',
    failed: 'The photo could not be loaded.',
  },
  errors: {
    file_too_large: `A file can be at most ${megabytes} MB.`,
    file_type_refused: 'Only photos and PDF files can be attached.',
    image_unreadable: 'This picture is damaged or too large to read.',
    attachments_full: `A case holds at most ${count} files.`,
    visit_unknown: 'The visit that this photo belongs to was not recorded.',
    attachment_is_evidence: 'The photos of a visit cannot be deleted.',
    camera_denied: 'Allow the camera in your settings, or choose from the gallery.',
    pick_failed: 'The file could not be read. Try again, or choose a JPEG, PNG or PDF.',
    download_failed: 'The file could not be downloaded. Check your connection.',
  },
};

/** @type {typeof en} */
export const fr = {
  title: 'Pièces jointes',
  none: 'Aucune photo ni aucun document pour l’instant.',
  offline: 'Les pièces jointes nécessitent une connexion.',
  restricted: { one: '1 fichier à accès restreint', other: '{{count}} fichiers à accès restreint' },
  limits: `{{used}} sur ${count} fichiers · ${megabytes} Mo au plus chacun`,
  camera: 'Photo',
  gallery: 'Galerie',
  pdf: 'PDF',
  openSettings: 'Ouvrir les réglages',
  open: 'Ouvrir {{name}}',
  removeNamed: 'Retirer {{name}}',
  sending: 'Envoi de {{name}}',
  waiting: 'Pas encore envoyé',
  failed: 'Non envoyé',
  notAttached: '{{name}} n’a pas été joint',
  delete: {
    title: 'Supprimer ce fichier ?',
    message: '{{name}} sera supprimé du dossier pour tout le monde.',
    confirm: 'Supprimer',
  },
  viewer: {
    close: 'Fermer',
    previous: 'Photo précédente',
    next: 'Photo suivante',
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    save: 'Enregistrer ou partager',
    position: '{{position}} sur {{total}}',
    failed: 'La photo n’a pas pu être chargée.',
  },
  errors: {
    file_too_large: `Un fichier ne peut pas dépasser ${megabytes} Mo.`,
    file_type_refused: 'Seuls les photos et les fichiers PDF peuvent être joints.',
    image_unreadable: 'Cette image est endommagée ou trop grande pour être lue.',
    attachments_full: `Un dossier contient au plus ${count} fichiers.`,
    visit_unknown: 'La visite de cette photo n’a pas été enregistrée.',
    attachment_is_evidence: 'Les photos d’une visite ne peuvent pas être supprimées.',
    camera_denied: 'Autorisez l’appareil photo dans les réglages, ou passez par la galerie.',
    pick_failed:
      'Le fichier n’a pas pu être lu. Réessayez, ou choisissez un JPEG, un PNG ou un PDF.',
    download_failed: 'Le fichier n’a pas pu être téléchargé. Vérifiez votre connexion.',
  },
};
