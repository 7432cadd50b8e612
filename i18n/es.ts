export const es: Record<string, string> = {
  'attachment.page': 'Página {page}',
  'attachment.removePage': 'Quitar la página {page}',
  'attachment.pdf': 'PDF, {pages, plural, one {# página} other {# páginas}}',
  'attachment.removePdf': 'Quitar el PDF {page}',
  'attachment.pageOf': 'Página {page} de {pages}',
  'attachment.previous': 'Anterior',
  'attachment.next': 'Siguiente',
  'attachment.fullScreen': 'Ver a pantalla completa',
  'attachment.missing': 'Falta el archivo',
  'attachment.onItsWay': 'Llegando de iCloud',
  'attachment.notShown': 'No se puede mostrar',
  'attachment.scanPage': 'Escanear una página',
  'attachment.addPage': 'Añadir una página',
  'attachment.addFile': 'Adjuntar archivo',

  'attachmentViewer.title': '{number} de {count}',

  'breakdown.title': 'Desglose',
  'breakdown.method': 'Método de cómputo',
  'breakdown.calendar': 'Meses naturales',
  'breakdown.calendarNote':
    'Los meses naturales completos de cada embarque y, después, los días sueltos a razón de 30 por mes, como cuenta la MCA británica.',
  'breakdown.thirtyDay': 'Meses de 30 días',
  'breakdown.thirtyDayNote':
    'Todos los días de mar a razón de 30 por mes, como cuenta la Guardia Costera de EE.\u00a0UU.',
  'breakdown.byFlag': 'Por bandera',
  'breakdown.revalidation': 'Revalidación (STCW A-I/11)',
  'breakdown.revalidationNote':
    'Solo cuentan los embarques como oficial, y basta con una de las dos vías. Decide tu administración marítima.',
  'breakdown.byCompany': 'Por naviera',
  'breakdown.tankers': 'Certificados de buques tanque',
  'breakdown.tankersNote':
    'Cada uno exige 3 meses como oficial en ese tipo de buque en los últimos cinco años.',
  'breakdown.experienceNote':
    'El tiempo en la naviera va en años naturales, vacaciones incluidas. Lo demás son años a bordo.',
  'breakdown.notCounted': 'Sin computar',
  'breakdown.notCountedNote':
    'Cuentan en tu tiempo total de embarque, pero no en lo que depende del cargo o del tipo de buque.',
  'breakdown.fiveYears': '12 meses en los últimos cinco años',
  'breakdown.sixMonths': '3 meses en los últimos seis meses',
  'breakdown.oil': 'Petroleros',
  'breakdown.chemical': 'Quimiqueros',
  'breakdown.gas': 'Gaseros',

  'category.stcw': 'Certificado STCW',
  'category.medical': 'Reconocimiento médico',
  'category.passport': 'Pasaporte',
  'category.visa': 'Visado',
  'category.seamansBook': 'Libreta marítima',
  'category.other': 'Otro',

  'common.cancel': 'Cancelar',
  'common.close': 'Cerrar',
  'common.save': 'Guardar',
  'common.delete': 'Eliminar',
  'common.share': 'Compartir',
  'common.import': 'Importar',
  'common.exporting': 'Creando la copia…',
  'common.calendarFailed':
    'No se ha podido actualizar tu calendario, así que puede mostrar fechas antiguas.',
  'common.syncPaused':
    'La sincronización está en pausa porque Pro ha terminado.',
  'common.syncStopped':
    'iCloud ya no tiene lo que guardó este dispositivo, como ocurre al cambiar de cuenta o de teléfono. No se ha combinado ni enviado nada. Comprueba que la cuenta de iCloud es tuya y vuelve a activar la sincronización en la pestaña «Ajustes».',
  'common.updateThisDevice':
    'Tu otro dispositivo tiene una versión más reciente de Dittybox. Actualiza la app también aquí para seguir sincronizando.',
  'common.retry': 'Reintentar',
  'common.openSettings': 'Abrir ajustes',
  'common.syncPending': 'Por sincronizar',
  'common.restoreBackup': 'Restaurar una copia',
  'common.privacyPolicy': 'Política de privacidad',
  'common.language': 'Idioma',
  'common.noPasscode':
    'Este dispositivo no tiene bloqueo de pantalla. Configura un código en los ajustes del sistema y vuelve a intentarlo.',

  'contract.overdue':
    'El contrato en {vessel} debía terminar el {date}. ¿Has desembarcado?',
  'contract.stillOpen':
    '{vessel} no tiene fecha de desembarque, así que sus días siguen contando. ¿Has desembarcado?',
  'contract.enterSignOff': 'Anotar el desembarque',
  'contract.signOffTitle': '¿Has desembarcado?',
  'contract.signOffMessage':
    'Un contrato que debería haber terminado no tiene fecha de desembarque. Sus días de mar y su salario se cuentan hasta hoy.',
  'contract.stillOnBoard': 'Sigo a bordo',
  'contract.met': 'Cumplido',
  'contract.toGo': '{length} más',
  'contract.served': 'Navegado: {length}',
  'contract.reachedOn':
    'Con tus contratos en curso y previstos lo alcanzas el {date}.',
  'contract.notReached': 'Tus contratos en curso y previstos aún no bastan.',
  'contract.nextLicence': 'Próximo título',
  'contract.unknownRank': 'No se reconoce el cargo. Toca para corregirlo.',
  'contract.unknownType':
    'No se reconoce el tipo de buque, así que no cuenta como buque tanque. Toca para corregirlo.',

  'contractForm.addTitle': 'Nuevo contrato',
  'contractForm.editTitle': 'Editar',
  'contractForm.vessel': 'Buque',
  'contractForm.vesselName': 'Nombre del buque',
  'contractForm.imo': 'Número OMI',
  'contractForm.imoLength': 'Un número OMI tiene siete cifras.',
  'contractForm.imoCheckDigit':
    'El dígito de control no coincide, así que puede haber una errata. Puedes guardarlo igualmente.',
  'contractForm.flag': 'Bandera',
  'contractForm.vesselType': 'Tipo de buque',
  'contractForm.service': 'Embarque',
  'contractForm.signOn': 'Fecha de embarque',
  'contractForm.signOff': 'Fecha de desembarque',
  'contractForm.signOffHint': 'Déjala en blanco mientras estés a bordo.',
  'contractForm.plannedEnd': 'Fecha de fin prevista',
  'contractForm.beforeSignOn':
    'Esta fecha no puede ser anterior a la de embarque.',
  'contractForm.overlap':
    'Estas fechas se solapan con {vessel}. Los días en común cuentan una sola vez.',
  'contractForm.overdue':
    'La fecha de fin prevista ya pasó. ¿Has desembarcado? Los días siguen contando hasta que indiques la fecha.',
  'contractForm.pay': 'Salario',
  'contractForm.currency': 'Moneda',
  'contractForm.payBasis': 'Salario indicado',
  'contractForm.totalHint':
    'Todo lo que cobras por el contrato, según tus nóminas: también horas extra, vacaciones, primas y sueldo en tierra.',
  'contractForm.amountNeeded': 'Indica cuánto has cobrado.',
  'contractForm.evidence': 'Justificantes',
  'contractForm.evidenceNote':
    'La página de la libreta marítima, un certificado de embarque, el contrato o las nóminas.',
  'contractForm.repeat': 'Repetir este contrato',
  'contractForm.paidStatus': 'Estado del cobro',
  'contractForm.amountPaid': 'Importe cobrado',
  'contractForm.moreDetails': 'Más datos',
  'contractForm.company': 'Naviera',
  'contractForm.grossTonnage': 'Arqueo bruto',
  'contractForm.deadweight': 'Peso muerto en toneladas',
  'contractForm.engineType': 'Tipo de motor',
  'contractForm.enginePower': 'Potencia del motor en kW',
  'contractForm.notes': 'Notas',
  'contractForm.deleteTitle': '¿Eliminar este contrato?',
  'contractForm.deleteMessage':
    'Sus días de mar y sus ingresos saldrán de tus totales, y se eliminarán sus justificantes. No se puede deshacer.',

  'copies.cv': 'CV',
  'copies.documents': 'Documentos',
  'copies.cvAndDocuments': 'CV y documentos',
  'copies.incomplete':
    'Un archivo de este documento falta en este dispositivo o está dañado. Aún puedes abrir y compartir los demás uno a uno.',

  'crop.cropTitle': 'Recortar',
  'crop.cropConfirm': 'Usar',
  'crop.cropCancel': 'Cancelar',

  'deckService.any': '{length} en cubierta',
  'deckService.cadet': '{length} como alumno de puente',
  'deckService.officer': '{length} como oficial de puente',
  'deckService.senior': '{length} como primer oficial',

  'defaultReminders.title': 'Avisos por defecto',
  'defaultReminders.note':
    'Cada documento nuevo empieza con estos avisos. Los que ya tienes conservan los suyos.',

  'dialogs.ok': 'Aceptar',
  'dialogs.cancel': 'Cancelar',
  'dialogs.failedTitle': 'No ha funcionado',
  'dialogs.failed':
    'Tus datos no han cambiado. Comprueba que hay espacio libre en el dispositivo y vuelve a intentarlo.',
  'dialogs.logbookFull':
    'Tus datos han llegado al límite de {megabytes}\u00a0MB de texto, así que esto no se ha guardado. Elimina un registro o acorta las notas largas para hacer sitio.',
  'dialogs.alreadyRenewed':
    'Este documento se ha renovado mientras tanto. Edita esa renovación.',
  'dialogs.datesChanged':
    'Mientras tanto se ha cambiado una fecha en tu otro dispositivo y las dos ya no cuadran. Vuelve a abrir el formulario.',
  'dialogs.lockedMeanwhile':
    'Dittybox se bloqueó antes de que el archivo estuviera listo. Mantén la app abierta y vuelve a intentarlo.',
  'dialogs.notSavedThere':
    'La ubicación elegida no ha admitido el archivo. Comprueba su espacio libre o elige otra.',
  'dialogs.libraryDenied':
    'Dittybox no tiene acceso a tus fotos. Permítelo en los ajustes del sistema.',
  'dialogs.noCalendar':
    'Ningún calendario de este dispositivo admite eventos nuevos. Añade uno en tu app de calendario y vuelve a intentarlo.',

  'document.daysLeft':
    '{days, plural, =0 {último día} one {queda # día} other {quedan # días}}',
  'document.daysAgo': '{days, plural, one {hace # día} other {hace # días}}',
  'document.archived': 'Archivado',
  'document.expiryBeforeIssue':
    'La fecha de caducidad no puede ser anterior a la de expedición.',
  'document.noExpiryHint': 'Déjala en blanco si no caduca.',
  'document.otherDates': 'Fechas de la página: {label}',
  'document.twoReadings':
    'Esta fecha se puede leer de dos formas. Elige la correcta.',
  'document.readings': 'Lecturas posibles: {label}',
  'document.workedOut': 'Según su vigencia: {date}',
  'document.whoseTitle': '¿De quién es este documento?',
  'document.whose':
    '«{title}» está a nombre de {holder}. Si es de otra persona, queda fuera de tu CV y de la revisión antes de embarcar, pero conserva sus avisos.',
  'document.mine': 'Mío',
  'document.someoneElses': 'De otra persona',

  'documentDetail.title': 'Documento',
  'documentDetail.edit': 'Editar',
  'documentDetail.goneTitle': 'Este documento se ha eliminado',
  'documentDetail.gone': 'Vuelve atrás para ver tus otros documentos.',
  'documentDetail.reminders': 'Avisos',
  'documentDetail.remindersNote': 'Los avisos llegan a las 09:00, hora local.',
  'documentDetail.noExpiryNote':
    'Los avisos empiezan cuando el documento tiene fecha de caducidad.',
  'documentDetail.expiryDayNote':
    'Ya han pasado todos, así que llegará uno más el día que caduque, a las 09:00.',
  'documentDetail.noneToCome': 'No queda ningún aviso por llegar.',
  'documentDetail.sharePdf': 'Compartir en PDF',
  'documentDetail.scanNext': 'Escanear otro',
  'documentDetail.inCv': 'Mostrar en mi CV',
  'documentDetail.someoneElses': 'Documento de otra persona',
  'documentDetail.someoneElsesDetail':
    'Fuera del CV y de la revisión antes de embarcar',
  'documentDetail.archiveTitle': '¿Archivar este documento?',
  'documentDetail.archiveMessage':
    'Sus avisos dejarán de llegar. Tienes más de los {documents} documentos de la versión gratuita, así que necesitarías Pro para desarchivarlo.',
  'documentDetail.bringOldBackTitle': '¿Desarchivar el documento anterior?',
  'documentDetail.bringOldBackMessage':
    'Has eliminado una renovación. El documento al que sustituía está archivado y no tiene avisos.',
  'documentDetail.bringOldBack': 'Desarchivar',
  'documentDetail.leaveArchived': 'Dejar archivado',
  'documentDetail.passed': 'Ya pasó',
  'documentDetail.addToCalendar': 'Añadir al calendario',
  'documentDetail.removeFromCalendar': 'Quitar del calendario',
  'documentDetail.inCalendar': 'En tu calendario el {date}',
  'documentDetail.renew': 'Renovar',
  'documentDetail.archive': 'Archivar',
  'documentDetail.archiveDetail':
    'Lo conserva con sus escaneos, sin avisos y fuera del informe',
  'documentDetail.bringBack': 'Desarchivar',
  'documentDetail.deleteTitle': '¿Eliminar este documento?',
  'documentDetail.deleteMessage':
    'También se eliminarán sus escaneos, sus avisos y su evento del calendario. No se puede deshacer.',

  'documentField.category': 'Categoría',
  'documentField.title': 'Nombre',
  'documentField.number': 'Número',
  'documentField.holderName': 'Titular',
  'documentField.issuer': 'Expedido por',
  'documentField.issueDate': 'Fecha de expedición',
  'documentField.expiryDate': 'Fecha de caducidad',
  'documentField.notes': 'Notas',
  'documentField.scans': 'Escaneos y archivos',

  'documentForm.addTitle': 'Documento',
  'documentForm.editTitle': 'Editar',
  'documentForm.renewTitle': 'Renovar',
  'documentForm.nothingRead':
    'No se ha podido leer el texto; rellena los datos a mano',
  'documentForm.renewing':
    'Escanea el documento nuevo o escribe su número y sus fechas. Al guardarlo se archiva el anterior.',
  'documentForm.renewAnywayTitle': '¿Sustituir el documento anterior?',
  'documentForm.renewalHasNoExpiry':
    'Esta renovación no tiene fecha de caducidad. El documento anterior se archivará y no habrá avisos de ninguno de los dos.',
  'documentForm.renewalIsNotLater':
    'Esta renovación no caduca más tarde que el documento anterior. Revisa su fecha de caducidad.',
  'documentForm.removeExpiryTitle': '¿Quitar la fecha de caducidad?',
  'documentForm.removeExpiry':
    'Sin ella, no habrá recordatorios de este documento.',
  'documentForm.renewAnyway': 'Guardar igualmente',

  'documents.title': 'Documentos',
  'documents.add': 'Añadir',
  'documents.scan': 'Escanear',
  'documents.emptyTitle': 'Aún no hay documentos',
  'documents.empty':
    'Escanea un certificado o añádelo a mano. Dittybox te avisa semanas antes de que caduque.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'Archivo',
  'documents.importFolder': 'Importar PDF y fotos',
  'documents.filter': 'Filtrar por categoría',
  'documents.allCategories': 'Todos',
  'documents.details': 'Detalles',
  'documents.syncStoppedTitle': 'La sincronización se ha desactivado',
  'documents.syncStopped':
    'Sincronización desactivada: iCloud ya no tiene los datos de este dispositivo.',
  'documents.backupDue': 'Hay datos sin copia de seguridad.',
  'documents.backUp': 'Crear copia',
  'documents.mayPause':
    'Android puede pausar tus avisos mientras estás en la mar.',
  'documents.pausingTitle': 'Mantén tus avisos activos en la mar',
  'documents.pausing':
    'Android pausa las apps que pasan unos meses sin usarse, y sus avisos dejan de llegar. En los ajustes de Android para Dittybox, desactiva la opción de pausar la actividad si no se usa. Un evento en el calendario es un buen segundo aviso.',
  'documents.gotIt': 'Entendido',
  'documents.allLast': 'Todos tus documentos cubren el contrato',
  'documents.someLapse':
    '{count, plural, one {# documento no cubre el contrato} other {# documentos no cubren el contrato}}',
  'documents.until': '{vessel}, hasta el {date}',
  'documents.checkOffer': '¿Seguirá todo vigente durante un contrato?',

  'earnings.title': 'Ingresos a declarar',
  'earnings.year': 'Año fiscal',
  'earnings.seaDays': 'Días de mar',
  'earnings.share': 'Compartir extracto (CSV)',
  'earnings.noWages':
    'No hay ingresos en este año. Un contrato los genera cuando tiene salario y días de mar.',
  'earnings.notDaysAbroad':
    'Los días de mar no son días en el extranjero. Hacienda cuenta estos con sus propias reglas.',

  'engineService.any': '{length} en máquinas',
  'engineService.cadet': '{length} como alumno de máquinas',
  'engineService.officer': '{length} como oficial de máquinas',
  'engineService.senior': '{length} como primer oficial de máquinas',

  'form.requiredLabel': '{label}, obligatorio',
  'form.required': 'Rellena este campo.',
  'form.tooLong': 'Usa {max, number} caracteres como máximo.',
  'form.chooseDate': 'Elegir fecha: {label}',
  'form.datePlaceholder': 'dd/mm/aa',
  'form.notADate':
    'Escribe el día, el mes y el año, como 12/3/27, o elige en el calendario.',
  'form.impossibleDate':
    'Revisa el año. La fecha debe estar entre el {earliest} y el {latest}.',
  'form.clearField': 'Borrar: {label}',
  'form.notANumber': 'Escribe un número, solo con cifras.',
  'form.ambiguous':
    'Pueden ser miles o decimales. Si son miles, quita el separador. Si son decimales, añade un cero al final.',
  'form.tooManyDecimals':
    '{digits, plural, =0 {Escribe un número entero.} one {Usa # decimal como máximo.} other {Usa # decimales como máximo.}}',
  'form.tooLarge': 'Este número es demasiado grande.',
  'form.done': 'Listo',
  'form.choose': 'Elegir',
  'form.suggestions': 'Sugerencias: {label}',
  'form.discardTitle': '¿Descartar los cambios?',
  'form.discardMessage': 'Lo que has escrito aquí no se ha guardado.',
  'form.discard': 'Descartar',
  'form.keepEditing': 'Seguir editando',

  'goalForm.title': 'Tu objetivo',
  'goalForm.licence': 'Título',
  'goalForm.since': 'Contar embarques desde',
  'goalForm.sinceHint':
    'Suele ser la fecha de tu título actual. Déjala en blanco para contar todos los embarques.',
  'goalForm.ownRules': 'Requisitos de tu administración',
  'goalForm.ownRulesNote':
    'Varían según la administración. Deja un campo en blanco para usar la cifra habitual.',
  'goalForm.months': 'Meses necesarios',
  'goalForm.otherMonths': 'Meses por la otra vía',
  'goalForm.partMonths': 'De ellos, en el cargo superior',
  'goalForm.usually': 'Normalmente, {requirement}.',
  'goalForm.monthsRange': 'Escribe un número entero de 1 a {max}.',
  'goalForm.leastTonnage': 'Arqueo bruto mínimo',
  'goalForm.leastPower': 'Potencia mínima en kW',
  'goalForm.followRank': 'Volver a seguir mi cargo',

  'importContracts.title': 'Importar',
  'importContracts.introTitle': 'Desde tu hoja de cálculo',
  'importContracts.intro':
    'Elige un archivo de Excel, OpenDocument, CSV o texto, como tu última solicitud de embarque. No cambia nada hasta que veas la vista previa.',
  'importContracts.chooseFile': 'Elegir archivo',
  'importContracts.pasted': 'O pega filas, con sus encabezados',
  'importContracts.readPasted': 'Leer estas filas',
  'importContracts.refused': 'No se ha podido leer',
  'importContracts.dateOrder': '¿Qué fecha es {text}?',
  'importContracts.dateOrderNote':
    'Tu respuesta vale para todas las fechas del archivo.',
  'importContracts.answerFirst': 'Elige primero cómo se leen las fechas.',
  'importContracts.currency': 'Moneda de los salarios',
  'importContracts.newContracts': 'Contratos nuevos',
  'importContracts.known':
    '{count, plural, one {# contrato ya está aquí y se omite.} other {# contratos ya están aquí y se omiten.}}',
  'importContracts.noneFound':
    'No se han encontrado contratos. Indica abajo qué columnas tienen el buque y la fecha de embarque, o elige otro archivo.',
  'importContracts.columns': 'Columnas',
  'importContracts.column': 'Columna {number}',
  'importContracts.holds': 'Esta columna contiene',
  'importContracts.ignored': 'No se importa',
  'importContracts.problems': 'No se ha podido leer ({count, number})',
  'importContracts.contracts': 'Contratos ({count, number})',
  'importContracts.rowSkipped': 'La fila {row} se omite',
  'importContracts.valueSkipped': 'La fila {row} se importa sin este valor',
  'importContracts.import':
    'Importar {count, plural, one {# contrato} other {# contratos}}',
  'importContracts.another': 'Elegir otro archivo',

  'importDocuments.title': 'Importar',
  'importDocuments.introTitle': 'Toda una carpeta de una vez',
  'importDocuments.intro':
    'Elige todos tus certificados, en PDF o como imágenes. Se leen en este dispositivo y revisas la lista antes de que se guarde nada.',
  'importDocuments.limits':
    'Cada archivo puede tener hasta {megabytes}\u00a0MB y {pages} páginas. También puedes compartir archivos con Dittybox desde el correo o una app de mensajería.',
  'importDocuments.chooseFiles': 'Elegir archivos',
  'importDocuments.choosePhotos': 'Elegir fotos',
  'importDocuments.photo': 'Foto {number}',
  'importDocuments.untitled': 'Documento sin nombre',
  'importDocuments.reading': 'Leyendo tus archivos…',
  'importDocuments.readingCount': '{done, number} de {count, number}',
  'importDocuments.saving': 'Guardando…',
  'importDocuments.known':
    '{count, plural, one {# archivo ya está aquí y se ha omitido.} other {# archivos ya están aquí y se han omitido.}}',
  'importDocuments.needALook': 'Por revisar ({count, number})',
  'importDocuments.ready': 'Listos ({count, number})',
  'importDocuments.attach': 'Adjuntar a «{title}»',
  'importDocuments.renew': 'Guardar como renovación de «{title}»',
  'importDocuments.archive': 'Archivar, porque hay uno más reciente',
  'importDocuments.split':
    'Dividir en {count, plural, one {# documento} other {# documentos}}',
  'importDocuments.saveAll': 'Guardar todo ({count, number})',
  'importDocuments.uncheckedTitle': '¿Guardar sin revisar?',
  'importDocuments.uncheckedExpiry':
    '{count, plural, one {No se ha encontrado la fecha de caducidad de # documento. Se guardará como «Sin caducidad» y no tendrá avisos.} other {No se ha encontrado la fecha de caducidad de # documentos. Se guardarán como «Sin caducidad» y no tendrán avisos.}}',
  'importDocuments.uncheckedDates':
    'Las fechas de {count, plural, one {# documento} other {# documentos}} pueden estar mal, y con ellas sus avisos.',
  'importDocuments.saveAnyway': 'Guardar igualmente',
  'importDocuments.checkFirst': 'Revisar antes',

  'importItem.title': 'Revisar datos',
  'importItem.done': 'Listo',
  'importItem.pages': 'Páginas',
  'importItem.join': 'Añadir las páginas de otro',
  'importItem.splitHere': 'Nuevo documento desde la página {page}',
  'importItem.splitAll': 'Un documento por página',
  'importItem.remove': 'No importar',

  'importWarning.severalDocuments': 'Parece contener varios documentos',
  'importWarning.noTitle': 'No se ha encontrado el nombre',
  'importWarning.noExpiry': 'No se ha encontrado la caducidad',
  'importWarning.ambiguousDate': 'Una fecha se puede leer de dos formas',

  'joining.title': 'Antes de embarcar',
  'joining.contract': 'Contrato',
  'joining.offer': 'Una oferta',
  'joining.joiningDate': 'Fecha de embarque',
  'joining.length': 'Duración en meses',
  'joining.endDate': 'O la fecha de fin exacta',
  'joining.inThePast': 'Esta fecha ya pasó.',
  'joining.beforeJoiningDate':
    'Esta fecha no puede ser anterior a la de embarque.',
  'joining.enterDates':
    'Indica fechas de hoy en adelante para revisar tus documentos.',
  'joining.more': 'y {count, number} más',
  'joining.allLast': 'Todo seguirá vigente',
  'joining.someLapse':
    '{count, plural, one {# documento caduca demasiado pronto} other {# documentos caducan demasiado pronto}}',
  'joining.beforeJoining': 'Caduca antes del embarque',
  'joining.onBoard': 'Caduca a bordo',
  'joining.tooSoonAfter': 'Poco margen tras desembarcar',
  'joining.margins':
    'Los contratos se alargan, así que el pasaporte debería seguir vigente seis meses tras el desembarque, y lo demás, 30 días.',

  'licence.deckOfficer': 'Oficial de puente',
  'licence.chiefMate': 'Primer oficial de puente',
  'licence.master': 'Capitán',
  'licence.engineerOfficer': 'Oficial de máquinas',
  'licence.secondEngineer': 'Primer oficial de máquinas',
  'licence.chiefEngineer': 'Jefe de máquinas',
  'licence.deckRating': 'Marinero de puente',
  'licence.engineRating': 'Marinero de máquinas',
  'licence.ableDeck': 'Marinero de primera de puente',
  'licence.ableEngine': 'Marinero de primera de máquinas',

  'missing.passport': 'No consta ningún pasaporte con fecha de caducidad',
  'missing.medical':
    'No consta ningún reconocimiento médico con fecha de caducidad',

  'nextLicence.change': 'Cambiar',
  'nextLicence.decides':
    'Tu administración marítima decide qué embarques cuentan.',
  'nextLicence.eitherRoute': 'Basta con una de las dos vías.',
  'nextLicence.workshop':
    'Las prácticas de taller también cuentan, pero no se incluyen aquí.',
  'nextLicence.onceQualified':
    'Solo cuentan los embarques desde que obtuviste el certificado de marinero de puente o de máquinas. Indica ese día en «Cambiar».',
  'nextLicence.since': 'Se cuenta desde el {date}.',
  'nextLicence.ofWhich': '{all}, de ellos {part}',
  'nextLicence.leastTonnage':
    '{service} en buques de {size, number}\u00a0GT o más',
  'nextLicence.leastPower':
    '{service} en buques de {size, number}\u00a0kW o más',
  'nextLicence.counted': 'Computados ({count, number})',
  'nextLicence.notCounted': 'Sin computar ({count, number})',
  'nextLicence.noTonnage': 'Arqueo sin indicar',
  'nextLicence.noPower': 'Potencia sin indicar',
  'nextLicence.tonnageTooSmall': 'Arqueo insuficiente',
  'nextLicence.powerTooSmall': 'Potencia insuficiente',
  'nextLicence.otherRank': 'Este cargo no cuenta para la vía más corta',
  'nextLicence.tooEarly': 'Anterior al día desde el que se cuenta',
  'nextLicence.noEvidence': 'Sin justificantes adjuntos',
  'nextLicence.noGoalTitle': 'No se conoce el siguiente paso para tu cargo',
  'nextLicence.noGoal': 'Elige un título en «Cambiar».',

  'onboarding.welcome': 'Te damos la bienvenida a bordo',
  'onboarding.promise':
    'Tus certificados, avisos y días de mar en un solo lugar. No necesitas cuenta ni cobertura.',
  'onboarding.aboutYou': 'Sobre ti',
  'onboarding.reminders': 'Avisarme antes de la caducidad',
  'onboarding.start': 'Empezar',

  'owner.promptTitle': 'Confirma que eres tú',
  'owner.promptCancel': 'Cancelar',

  'paidStatus.unpaid': 'Sin cobrar',
  'paidStatus.partial': 'Cobro parcial',
  'paidStatus.paid': 'Cobrado',

  'parts.search': 'Buscar',
  'parts.clearSearch': 'Borrar la búsqueda',
  'parts.noMatches': 'Sin resultados',
  'parts.noMatchesHint': 'Revisa la ortografía o prueba con menos palabras.',
  'parts.calendarDenied':
    'El acceso al calendario está desactivado, así que no se pueden añadir ni actualizar en él las fechas de caducidad.',
  'parts.freeLimit':
    '{count, number} de {limit, number} en la versión gratuita',
  'parts.overFreeLimit': 'Añadir más de {limit, number} requiere Pro',
  'parts.exported': 'Copia guardada',
  'parts.exportedHint': 'Guarda una copia fuera de este dispositivo.',
  'parts.exportedWithout':
    '{count, plural, one {Se ha omitido # escaneo o archivo porque falta en este dispositivo o está dañado.} other {Se han omitido # escaneos o archivos porque faltan en este dispositivo o están dañados.}}',
  'parts.exportFailedTitle': 'La copia no se ha guardado',
  'parts.exportFailed':
    'No se ha podido escribir el archivo en este dispositivo. Comprueba que hay espacio libre y vuelve a intentarlo.',
  'parts.yearStart': 'Inicio del año fiscal',

  'pay.monthlyWage': 'Salario mensual',
  'pay.dayRate': 'Salario diario',
  'pay.totalPay': 'Total real',

  'payBasis.monthlyWage': 'Por mes',
  'payBasis.dayRate': 'Por día',
  'payBasis.totalPay': 'En total',

  'person.fullName': 'Nombre y apellidos',
  'person.fullNameHint': 'Como en tu pasaporte.',

  'privacy.nothingTitle': 'No recopilamos nada',
  'privacy.nothing':
    'Dittybox no tiene cuenta, servidor, publicidad ni analíticas. Nunca vemos tus documentos, tus embarques ni cómo usas la app.',
  'privacy.deviceTitle': 'Tus datos se quedan contigo',
  'privacy.device':
    'El texto de tus escaneos y archivos se lee en este dispositivo. Dittybox no los envía a ningún sitio, salvo a tu propio iCloud si activas la sincronización en un iPhone o iPad. También se incluyen en la copia de seguridad del iPhone y al transferir datos entre teléfonos. La copia de Android incluye tus registros sin sus escaneos, y solo si está cifrada de extremo a extremo.',
  'privacy.sharingTitle': 'Tú eliges qué compartir',
  'privacy.sharing':
    'Una copia de seguridad, un PDF, una hoja de cálculo o una página solo va adonde tú la envíes, y sin cifrar. Un aviso o un evento del calendario muestra el nombre y la fecha de caducidad de un documento, y tu calendario puede sincronizar sus eventos con su propia cuenta.',
  'privacy.othersTitle': 'Apple y Google',
  'privacy.others':
    'En iOS, el texto lo lee el propio sistema. En Android lo lee ML Kit de Google dentro de la app, que no tiene permiso para usar internet. Las compras las gestiona App Store o Google Play según sus propias condiciones.',
  'privacy.deletingTitle': 'Eliminación',
  'privacy.deleting':
    'Los escaneos y archivos de un registro eliminado desaparecen del dispositivo al momento. El resto se borra a los 30 días, también de iCloud en la siguiente sincronización de cada dispositivo; solo quedan un identificador aleatorio y la hora de la eliminación. Si hay que sustituir datos dañados, una copia de ellos y de sus escaneos se queda 30 días en el dispositivo. Al eliminar la app se borran todos sus datos del dispositivo. Un dispositivo que ya no se sincroniza deja su última copia en tu iCloud hasta que elimines allí los datos de Dittybox.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'Espacio para toda tu carrera',
  'pro.freeTier':
    'La versión gratuita admite {documents} documentos y {contracts} contratos.',
  'pro.unlimited': 'Documentos y contratos ilimitados',
  'pro.reminders': 'Todos los avisos que necesites',
  'pro.share': 'Envía tu CV y todas tus copias de una vez',
  'pro.trialEnds': 'Termina el {date}.',
  'pro.sync': 'Sincroniza iPhone y iPad con tu iCloud',
  'pro.contacting': 'Conectando con la tienda…',
  'pro.perDay':
    '{count, plural, one {{price} al día} other {{price} cada # días}}',
  'pro.perWeek':
    '{count, plural, one {{price} a la semana} other {{price} cada # semanas}}',
  'pro.perMonth':
    '{count, plural, one {{price} al mes} other {{price} cada # meses}}',
  'pro.perYear':
    '{count, plural, one {{price} al año} other {{price} cada # años}}',
  'pro.trialThen':
    '{days, plural, one {# día gratis} other {# días gratis}}; después, {price}',
  'pro.startTrial': 'Probar gratis',
  'pro.subscribe': 'Suscribirse',
  'pro.restore': 'Restaurar compras',
  'pro.manage': 'Gestionar suscripción',
  'pro.unreachableTitle': 'No se ha podido conectar con la tienda',
  'pro.unreachable':
    'Comprueba tu conexión y tu cuenta de la tienda, y vuelve a intentarlo.',
  'pro.pending':
    'Tu compra está pendiente. Pro empezará en cuanto la tienda confirme el pago.',
  'pro.nothingToRestore':
    'Esta cuenta de la tienda no tiene ninguna suscripción Pro activa.',
  'pro.lapsed':
    'Pro ha terminado. Puedes seguir viendo y editando todo lo que anotaste, y todos tus avisos siguen llegando.',
  'pro.renewal':
    'El pago se carga a tu cuenta de la tienda, tras la prueba gratis si la hay. La suscripción se renueva automáticamente al precio indicado, salvo que la canceles en tu cuenta de la tienda al menos 24 horas antes de que acabe la prueba o el periodo.',
  'pro.privacyNote':
    'La tienda gestiona el pago. No recibimos ningún dato personal tuyo.',
  'pro.terms': 'Condiciones de uso',

  'proReason.documents':
    'La versión gratuita admite {documents} documentos. Con Pro puedes añadir más.',
  'proReason.contracts':
    'La versión gratuita admite {contracts} contratos. Con Pro puedes añadir más.',
  'proReason.rulesOfDocument':
    'En la versión gratuita solo puedes añadir un aviso a un documento que no tenga ninguno.',
  'proReason.defaultRules':
    'La versión gratuita admite hasta {defaultRules} avisos por defecto.',
  'proReason.report':
    'La versión gratuita muestra una vista previa de tu CV. Con Pro puedes compartirlo.',
  'proReason.send':
    'La versión gratuita comparte los documentos de uno en uno. Con Pro puedes enviar varios, y también el CV.',
  'proReason.sync': 'La sincronización con iCloud es parte de Pro.',

  'proState.none': 'Versión gratuita',
  'proState.trial': 'Tu prueba gratis está en curso',
  'proState.active': 'Pro está activo',
  'proState.expired': 'Pro ha terminado',

  'profile.title': 'Perfil',
  'profile.forAgencies': 'Para agencias de embarque',
  'profile.forAgenciesNote':
    'Estos datos encabezan tu CV en PDF y no se usan para nada más.',
  'profile.badEmail':
    'Revisa la dirección. Debe tener la forma nombre@example.com.',
  'profile.more': 'Foto y más datos para las agencias',
  'profile.photo': 'Foto',
  'profile.choosePhoto': 'Elegir foto',
  'profile.removePhoto': 'Quitar la foto',

  'recordKind.documents': 'Documentos',
  'recordKind.reminderRules': 'Avisos',
  'recordKind.contracts': 'Contratos',
  'recordKind.attachments': 'Escaneos y archivos',
  'recordKind.profile': 'Perfil y preferencias',

  'recovery.logbookTitle': 'No se han podido abrir tus datos',
  'recovery.deviceTitle':
    'No se han podido abrir los ajustes para este dispositivo',
  'recovery.unreadable':
    'El almacenamiento del dispositivo no ha respondido. No se ha cambiado nada. Vuelve a intentarlo o reinicia el dispositivo.',
  'recovery.corrupt':
    'Los datos guardados están dañados. No se ha cambiado nada.',
  'recovery.newerVersion':
    'Estos datos se guardaron con una versión más reciente de Dittybox. No se ha cambiado nada. Actualiza la app para abrirlos.',
  'recovery.reset': 'Restablecer estos ajustes',
  'recovery.resetNote':
    'Tus documentos, escaneos y contratos no se tocan. Al restablecer solo se desactivan el bloqueo de la app, la sincronización y la actualización del calendario.',
  'recovery.retryFailed': 'No ha servido. Sigue sin poder abrirse.',
  'recovery.restoreProTitle': 'Hay que restaurar Pro',
  'recovery.restorePro':
    'Si tienes Pro, su registro se perdió con los ajustes. Volverá cuando abras Dittybox con conexión o elijas «Restaurar compras».',
  'recovery.leftOut': 'Datos dañados y omitidos',
  'recovery.openReadable': 'Abrir lo que sea legible',
  'recovery.afresh': 'Empezar de cero',
  'recovery.afreshTitle': '¿Empezar sin ningún dato?',
  'recovery.afreshMessage':
    'Si la sincronización está activada, tus datos volverán de iCloud. Si no, dejarán de estar en la app.',
  'recovery.keptNote':
    'Elijas lo que elijas, una copia de los datos dañados y de sus escaneos se queda {days} días en este dispositivo.',

  'refusedFile.notCopied':
    'No se ha podido obtener. Descárgalo antes en este dispositivo.',
  'refusedFile.notRead':
    'No se pudo leer. Comprueba que haya espacio libre en el dispositivo.',
  'refusedFile.otherType': 'No es un PDF ni una imagen',
  'refusedFile.damaged': 'Está dañado y no se puede abrir',
  'refusedFile.password':
    'Pide contraseña. Guarda una copia sin ella y añade esa.',
  'refusedFile.tooLarge': 'Ocupa más de {megabytes}\u00a0MB',
  'refusedFile.tooManyPages': 'Tiene más de {pages} páginas',

  'reminders.channel': 'Avisos de caducidad',
  'reminders.expires':
    '{days, plural, =0 {Caduca hoy, {date}.} one {Caduca dentro de # día, el {date}.} other {Caduca dentro de # días, el {date}.}}',
  'reminders.noticeTitle': 'Abre Dittybox',
  'reminders.noticeBody':
    'Un documento requiere tu atención. Abre la app para verlo y seguir recibiendo tus avisos.',

  'report.title': 'CV marítimo',
  'report.preview': 'Vista previa',
  'report.asOf': 'Vigencia y días de mar a {date}',
  'report.continued': '{title} (continuación)',
  'report.rankSought': 'Cargo solicitado: {rank}',
  'report.presentRank': 'Cargo actual',
  'report.availability': 'Disponibilidad',
  'report.availableNow': 'Inmediata',
  'report.keyDocuments': 'Documentos principales',
  'report.courses': 'Certificados y cursos STCW',
  'report.otherDocuments': 'Otros cursos y documentos',
  'report.document': 'Documento',
  'report.issuer': 'Expedido por',
  'report.number': 'Número',
  'report.issued': 'Expedición',
  'report.expires': 'Caducidad',
  'report.status': 'Estado',
  'report.total': 'Tiempo total de embarque: {duration}',
  'report.contractCount':
    '{count, plural, one {# contrato} other {# contratos}}',
  'report.vesselCount': '{count, plural, one {# buque} other {# buques}}',
  'report.vessel': 'Buque',
  'report.formerly': 'ex {names}',
  'report.type': 'Tipo',
  'report.flag': 'Bandera',
  'report.grossTonnage': 'GT',
  'report.deadweight': 'TPM',
  'report.engine': 'Motor principal',
  'report.power': '{value} kW',
  'report.company': 'Naviera',
  'report.signOn': 'Embarque',
  'report.signOff': 'Desembarque',
  'report.days': 'Días',
  'report.monthsAndDays': '{months} m {days} d',
  'report.earlierRanks': 'Cargos anteriores',
  'report.currency': 'Moneda',
  'report.nothingYet': 'Aún no se han registrado documentos ni embarques.',

  'reportPreview.title': 'Vista previa',
  'reportPreview.making': 'Creando tu PDF…',
  'reportPreview.failedTitle': 'No se ha podido crear el PDF',
  'reportPreview.failed':
    'Comprueba que hay espacio libre en el dispositivo y vuelve a intentarlo.',
  'reportPreview.noSectionsTitle': 'Nada que imprimir',
  'reportPreview.chooseSections': 'Elegir secciones',
  'reportPreview.notShown':
    'El PDF se ha creado, pero no se puede mostrar aquí.',
  'reportPreview.summary':
    'CV en PDF de {name}, con estas secciones: {sections}',
  'reportPreview.previewOnly':
    'Esto es una vista previa. Con Pro compartes el PDF sin marca de agua.',

  'reportTab.title': 'Informe',
  'reportTab.firstPage': 'La primera página de tu CV',
  'reportTab.notShown':
    'No se ha podido mostrar la página. Toca para abrir la vista previa.',
  'reportTab.contact': 'Nombre y datos de contacto',
  'reportTab.contactMissing':
    'Añade un correo o un teléfono para que las agencias puedan localizarte',
  'reportTab.language': 'Idioma del informe',
  'reportTab.sections': 'Secciones',
  'reportTab.sectionsNote':
    'Tus notas y los documentos archivados nunca aparecen.',
  'reportTab.joinHitches': 'Agrupar campañas',
  'reportTab.joinHitchesDetail':
    'Los contratos seguidos en un mismo cargo y buque salen en una sola fila',
  'reportTab.send': 'Enviar documentos',
  'reportTab.preview': 'Ver el PDF',

  'restore.empty': 'El archivo está vacío.',
  'restore.notUtf8':
    'El archivo no es texto UTF-8. Elige el archivo .json tal como lo exportó Dittybox.',
  'restore.notJson':
    'El archivo no es JSON. Elige el archivo .json que exportó Dittybox.',
  'restore.cutOff':
    'El archivo está incompleto o dañado. Vuelve a copiarlo o descargarlo.',
  'restore.otherFormat':
    'El archivo es JSON, pero no es una copia de Dittybox.',
  'restore.newerVersion':
    'Esta copia se hizo con una versión más reciente de Dittybox. Actualiza la app y vuelve a intentarlo.',
  'restore.badValue': 'Falta un valor en el archivo o es incorrecto: {place}',
  'restore.tooMuchData':
    'El archivo contiene muchos más registros de los que admite Dittybox.',
  'restore.fileTooLarge':
    'Un escaneo del archivo ocupa más de {megabytes}\u00a0MB.',
  'restore.title': 'Importar copia',
  'restore.introTitle': 'Elige una copia de seguridad',
  'restore.intro':
    'Dittybox comprueba todo el archivo y muestra lo que contiene. No cambia nada hasta que confirmes.',
  'restore.chooseFile': 'Elegir archivo',
  'restore.checking': 'Comprobando el archivo…',
  'restore.restoring': 'Restaurando…',
  'restore.invalid': 'No es una copia válida',
  'restore.updateTitle': 'Actualiza Dittybox primero',
  'restore.failed': 'La copia no se ha restaurado',
  'restore.madeOn': 'Copia del {date}',
  'restore.owner': 'Nombre',
  'restore.deletedHere': 'Eliminados después de esta copia',
  'restore.deletedHereNote': 'Marca los que «Combinar» deba recuperar.',
  'restore.profileWillChange':
    '«Combinar» también toma {count, plural, one {# dato o preferencia más reciente} other {# datos o preferencias más recientes}} del perfil de la copia.',
  'restore.merge': 'Combinar',
  'restore.mergeNote':
    'Añade lo que falta aquí. Si un registro está en ambos sitios, se queda el más reciente.',
  'restore.mergeTitle': '¿Combinar y eliminar?',
  'restore.mergeMessage':
    'Según esta copia, algunos de tus registros se eliminaron después. Al combinar se eliminarán también aquí.\n\n{removed}',
  'restore.replace': 'Reemplazar todo',
  'restore.replaceNote':
    'Deja en este dispositivo exactamente lo que contiene la copia.',
  'restore.replaceTitle': '¿Reemplazar todo?',
  'restore.replaceMessage':
    'Se perderán los registros de este dispositivo que no estén en la copia.',
  'restore.replaceSyncedMessage':
    'La sincronización está activada, así que también se reemplazarán los registros de tus otros dispositivos. Lo que no esté en la copia se perderá en todos.',
  'restore.replacePausedMessage':
    'Lo que no esté en la copia se perderá. La sincronización está en pausa. Cuando se reanude, también se reemplazarán los registros de tus otros dispositivos.',

  'restoreResult.title': 'Importar copia',
  'restoreResult.restored': 'Copia restaurada',
  'restoreResult.added': 'Añadidos',
  'restoreResult.updated': 'Actualizados',
  'restoreResult.skipped': 'Omitidos',
  'restoreResult.removed': 'Eliminados',
  'restoreResult.skippedNote':
    'Un registro se omite si este dispositivo tiene la misma versión o una más reciente, o si lo eliminó después.',
  'restoreResult.calendar':
    'Tenías fechas de caducidad en tu calendario. Dittybox necesita acceso otra vez para mantenerlas al día.',
  'restoreResult.done': 'Listo',

  'rules.daysBefore':
    '{days, plural, =0 {El mismo día} one {# día antes} other {# días antes}}',
  'rules.remove': 'Quitar el aviso: {rule}',
  'rules.change': 'Cambiar el aviso: {rule}',
  'rules.passed':
    '{count, plural, one {# aviso ya pasó} other {# avisos ya pasaron}}',
  'rules.removeTitle': '¿Quitar este aviso?',
  'rules.removeMessage':
    'Para volver a añadirlo necesitarías Pro. En su lugar, puedes cambiar sus días.',
  'rules.removeConfirm': 'Quitar',
  'rules.notificationsOff':
    'Las notificaciones están desactivadas: no te llegará ningún aviso.',
  'rules.turnOn': 'Activar',
  'rules.failed':
    'No se han podido programar algunos avisos. Dittybox lo reintenta cada vez que abres la app.',
  'rules.addReminder': 'Añadir aviso',
  'rules.add': 'Añadir',
  'rules.days': 'Días antes de caducar',
  'rules.outOfRange': 'Escribe un número entero de 0 a {max}.',
  'rules.duplicate': 'Ya hay un aviso ese día.',

  'scan.title': 'Escanear',
  'scan.help':
    'Coloca la página plana, con buena luz, y haz que llene el encuadre.',
  'scan.latinOnly': 'Solo se lee el alfabeto latino.',
  'scan.takePhoto': 'Hacer foto',
  'scan.fromLibrary': 'Elegir foto',
  'scan.enterByHand': 'Escribir a mano',
  'scan.starting': 'Iniciando la cámara…',
  'scan.reading': 'Leyendo la página…',
  'scan.deniedTitle': 'Sin acceso a la cámara',
  'scan.denied':
    'Permite que Dittybox use la cámara en los ajustes del sistema o continúa sin ella.',
  'scan.absentTitle': 'No hay cámara disponible',
  'scan.absent': 'Elige una foto que ya tengas o continúa sin foto.',
  'scan.libraryDenied': 'Dittybox no tiene acceso a tus fotos.',
  'scan.reviewTitle': 'Revisar datos',
  'scan.use': 'Usar',
  'scan.review':
    'Los datos resaltados se han leído de la página. Compáralos con el original, sobre todo la fecha de caducidad.',
  'scan.addPage': 'Añadir una página',
  'scan.retake': 'Repetir',

  'seaTime.title': 'Días de mar',
  'seaTime.emptyTitle': 'Aún no hay embarques',
  'seaTime.empty':
    'Anota cada contrato y Dittybox sumará tus días de mar y tus ingresos.',
  'seaTime.logFirst': 'Anota tu primer contrato',
  'seaTime.add': 'Añadir contrato',
  'seaTime.year': 'Año',
  'seaTime.allYears': 'Todos los años',
  'seaTime.totalDays': 'Total de días de mar',
  'seaTime.daysThisYear': 'Días este año',
  'seaTime.daysInYear': 'Días de mar en {year}',
  'seaTime.breakdown': 'Desglose y revalidación',
  'seaTime.earningsForTax': 'Ingresos a declarar',
  'seaTime.percent': '{percent, number}\u00a0%',
  'seaTime.progress': 'Avance',
  'seaTime.daysLeft':
    '{days, plural, =0 {Último día a bordo} one {Queda # día} other {Quedan # días}}',
  'seaTime.dayOnBoard': 'Día {day, number} a bordo',
  'seaTime.joiningIn': 'Embarque en {days, plural, one {# día} other {# días}}',
  'seaTime.estimated': 'Los ingresos se estiman a partir de tus días de mar.',
  'seaTime.chooseGoal': 'Elige el título al que aspiras',
  'seaTime.importSheet': 'Importar hoja de cálculo',
  'seaTime.shareSheet': 'Compartir hoja de cálculo',
  'seaTime.wagesTitle': '¿Incluir tus salarios?',
  'seaTime.wagesMessage':
    'La hoja incluye cada contrato con sus datos y tus notas.',
  'seaTime.withWages': 'Con salarios',
  'seaTime.withoutWages': 'Sin salarios',

  'section.summary': 'Experiencia',
  'section.documents': 'Certificados y documentos',
  'section.timeline': 'Cronología de buques',
  'section.seaService': 'Embarques',
  'section.earnings': 'Ingresos',
  'section.personal': 'Datos personales',

  'send.title': 'Enviar',
  'send.withCv': 'Incluir el CV',
  'send.combined': 'Un solo PDF',
  'send.combinedDetail': 'En vez de un PDF por documento',
  'send.slowLink': 'Reducir para conexión lenta',
  'send.slowLinkDetail':
    'Intenta ocupar {slowLink}\u00a0MB en vez de los {email}\u00a0MB de un correo',
  'send.evidence': 'Justificantes de contratos',
  'send.archived': 'Archivo',
  'send.tickAll': 'Todo: {group}',
  'send.withoutFiles':
    '{count, plural, one {# documento no tiene escaneo ni archivo, así que no aparece.} other {# documentos no tienen escaneo ni archivo, así que no aparecen.}}',
  'send.prepare': 'Preparar ({count, number})',
  'send.nothingTicked': 'Marca al menos un documento o incluye el CV.',
  'send.preparing': 'Creando los PDF…',
  'send.back': 'Cambiar la selección',
  'send.files': 'Archivos ({count, number})',
  'send.total': 'Tamaño total',
  'send.megabytes': '{size}\u00a0MB',
  'send.tooLarge': 'No cabe en {megabytes}\u00a0MB. Los más grandes son:',
  'send.incomplete':
    'Se han omitido archivos dañados o que faltan en este dispositivo en:',

  'settings.title': 'Ajustes',
  'settings.profile': 'Perfil',
  'settings.pro': 'Dittybox Pro',
  'settings.preferences': 'Preferencias',
  'settings.defaultReminders': 'Avisos por defecto',
  'settings.reminderDays': 'Días antes de caducar: {days}',
  'settings.noReminders': 'Ninguno',
  'settings.thisDevice': 'Este dispositivo',
  'settings.lock': 'Bloqueo de la app',
  'settings.lockDetail':
    'Cara, huella o código al abrir y tras un minuto fuera de la app',
  'settings.lockFailed': 'No se ha reconocido, así que el bloqueo no cambia.',
  'settings.calendar': 'Calendario',
  'settings.calendarUnset': 'Elige dónde van las fechas de caducidad',
  'settings.sync': 'Sincronizar con iCloud',
  'settings.syncOff': 'Los mismos datos en tu iPhone y tu iPad',
  'settings.syncNeedsPro': 'Requiere Pro',
  'settings.syncedAt': 'Última sincronización: {date}, {time}',
  'settings.signedOut':
    'Inicia sesión en iCloud y activa iCloud Drive en los ajustes del sistema.',
  'settings.full': 'Tu almacenamiento de iCloud está lleno.',
  'settings.unreachable':
    'Esperando a iCloud. Tus cambios están a salvo en este dispositivo.',
  'settings.damaged':
    'Los datos de otro dispositivo en iCloud están dañados. Abre Dittybox en ese dispositivo para repararlos.',
  'settings.unexpected':
    'La sincronización ha fallado dentro de Dittybox. Tus cambios están a salvo en este dispositivo y se volverá a intentar.',
  'settings.deviceFull':
    'Este dispositivo no tiene espacio para los cambios de iCloud.',
  'settings.backup': 'Copia de seguridad',
  'settings.backupNote':
    'Un solo archivo con todo lo que has anotado, escaneos incluidos. Guarda una copia fuera de este dispositivo.',
  'settings.export': 'Exportar copia',
  'settings.lastBackup': 'Última copia: {date}',
  'settings.noBackup': 'Aún no hay copia',
  'settings.import': 'Importar copia',
  'settings.version': 'Versión {version}',

  'sheetError.tooLarge':
    'El archivo ocupa más de {megabytes}\u00a0MB. Copia los embarques en un archivo aparte.',
  'sheetError.tooManyRows':
    'Tiene más de {rows, number} filas. Copia los embarques en un archivo aparte.',
  'sheetError.oldCodePage':
    'El archivo usa una codificación antigua y no se pueden determinar sus letras. Ábrelo en tu programa de hojas de cálculo y guárdalo como «CSV UTF-8» o .xlsx.',
  'sheetError.password':
    'El archivo pide contraseña. Guarda una copia sin ella y elige esa.',
  'sheetError.unreadable':
    'El archivo está dañado o no es una hoja de cálculo. Elige un archivo .xlsx, .xls, .ods, .csv o .txt.',
  'sheetError.empty': 'No contiene ninguna fila.',

  'sheetProblem.missing': 'Falta el valor.',
  'sheetProblem.notADate': 'No es una fecha completa.',
  'sheetProblem.impossibleYear': 'El año no puede ser correcto.',
  'sheetProblem.beforeSignOn': 'La fecha es anterior al embarque.',
  'sheetProblem.notANumber': 'No es un número.',
  'sheetProblem.ambiguous': 'Se puede leer de más de una forma.',
  'sheetProblem.notRecognised': 'No se reconoce el valor.',
  'sheetProblem.secondPay': 'Otra columna indica el salario de este contrato.',

  'statement.fileName': 'Ingresos {year}',
  'statement.vessel': 'Buque',
  'statement.imo': 'OMI',
  'statement.flag': 'Bandera',
  'statement.from': 'Desde',
  'statement.to': 'Hasta',
  'statement.days': 'Días',
  'statement.basis': 'Base',
  'statement.estimate': 'Estimación',
  'statement.actual': 'Real',
  'statement.sharedDays': 'Días en común entre dos contratos',
  'statement.totalDays': 'Total de días de mar',
  'statement.total': 'Total',
  'statement.currency': 'Moneda',

  'status.expired': 'Caducado',
  'status.expiring': 'Por caducar',
  'status.valid': 'Vigente',
  'status.noExpiry': 'Sin caducidad',

  'terms.days': '{days, plural, one {# día} other {# días}}',
  'terms.months': '{months, plural, one {# mes} other {# meses}}',
  'terms.nationality': 'Nacionalidad',
  'terms.rank': 'Cargo',
  'terms.dateOfBirth': 'Fecha de nacimiento',
  'terms.email': 'Correo',
  'terms.phone': 'Teléfono',
  'terms.nearestAirport': 'Aeropuerto más cercano',
  'terms.availableFrom': 'Disponible desde',
  'terms.rankSought': 'Cargo solicitado',
  'terms.placeOfBirth': 'Lugar de nacimiento',
  'terms.address': 'Dirección',
  'terms.nextOfKin': 'Familiar más cercano',
  'terms.education': 'Formación',
  'terms.spokenLanguages': 'Idiomas',
  'terms.height': 'Estatura',
  'terms.weight': 'Peso',
  'terms.coverallSize': 'Talla de mono',
  'terms.shoeSize': 'Talla de calzado',
  'terms.years': '{years} años',
  'terms.withCompany': 'En la naviera',
  'terms.inRank': 'En el cargo',
  'terms.onType': 'En este tipo de buque',
  'terms.onTankers': 'En buques tanque',
  'terms.totalSeaTime': 'Tiempo total de embarque',
  'terms.noSections':
    'Todas las secciones del CV están desactivadas. Activa al menos una en la pestaña «Informe».',
  'terms.byRank': 'Por cargo',
  'terms.byVesselType': 'Por tipo de buque',
  'terms.notStated': 'Sin indicar',
  'terms.onBoard': 'A bordo',
  'terms.planned': 'Previsto',
  'terms.earned': 'Devengado',
  'terms.paid': 'Cobrado',
  'terms.unpaid': 'Pendiente',
  'terms.earningsFormula':
    'Una estimación: salario mensual × días de mar ÷ 30, o salario diario × días de mar. Un total real se reparte entre los días de su contrato. Las monedas nunca se convierten.',

  'title.medical': 'Certificado médico de embarque I/9',
  'title.vaccination': 'Certificado internacional de vacunación',
  'title.drugTest': 'Prueba de drogas y alcohol',
  'title.passport': 'Pasaporte',
  'title.identityCard': 'Documento de identidad',
  'title.residencePermit': 'Permiso de residencia',
  'title.visa': 'Visado',
  'title.crewVisa': 'Visado estadounidense C1/D',
  'title.schengenVisa': 'Visado Schengen',
  'title.australianVisa': 'Visado australiano de tripulante (MCV)',
  'title.visitorVisa': 'Visado estadounidense B1/B2',
  'title.seamansBook': 'Libreta marítima',
  'title.identity': 'Documento de identidad de la gente de mar',
  'title.cook': 'Certificado de cocinero de buque',
  'title.agreement': 'Contrato de embarque',

  'wrapper.saveFailedTitle': 'Tu último cambio no se ha guardado',
  'wrapper.saveFailed':
    'Sin cerrar Dittybox, libera espacio en este dispositivo y vuelve a intentarlo.',
  'wrapper.locked': 'Dittybox está bloqueada',
  'wrapper.lockedHint':
    'Usa tu cara, tu huella o el código del dispositivo para abrirla.',
  'wrapper.unlock': 'Desbloquear',
  'wrapper.unlockFailed': 'No se ha reconocido.',
  'wrapper.crashTitle': 'No se ha podido mostrar esta pantalla',
  'wrapper.crash':
    'Tus datos están a salvo. Inténtalo de nuevo o vuelve atrás.',
  'wrapper.goBack': 'Volver',
};
